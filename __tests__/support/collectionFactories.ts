export function createItemValues(overrides = {}) {
  return {
    name: '1964 Exclusivo',
    brand: 'Padrón',
    category: 'cigar',
    quantity: 12,
    unitPrice: '15.00',
    currency: 'USD',
    storedAt: '2026-03-14',
    cabinetId: null,
    notes: null,
    ...overrides,
  };
}

export function createItem(overrides = {}) {
  return {
    id: 'item-1',
    photoUrl: null,
    createdAt: '2026-03-14T10:00:00Z',
    ...createItemValues(overrides),
  };
}

export function createTasting(overrides = {}) {
  return {
    id: 'tasting-1',
    itemId: 'item-1',
    itemName: '1964 Exclusivo',
    itemBrand: 'Padrón',
    category: 'cigar',
    at: '2026-04-17',
    rating: 4,
    notes: null,
    createdAt: '2026-04-17T20:00:00Z',
    ...overrides,
  };
}

export function createFakePhotoGateway() {
  return {
    pickPhoto: jest.fn(async () => 'file:///library/original.heic'),
    resizePhoto: jest.fn(async () => 'file:///cache/resized.jpg'),
    storePhoto: jest.fn(async () => 'stored.jpg'),
    getPhotoUri: (photoName) => `file:///documents/${photoName}`,
    readPhoto: jest.fn(async (photoName) => photoName),
    deletePhoto: jest.fn(),
    clearImageCache: jest.fn(async () => {}),
  };
}
