import { tastingFormSchema } from '../../src/tastings/tastingSchema';

function parseTasting(overrides) {
  const input = { itemId: 'item-1', at: '2026-04-17', rating: 4, notes: '', reduceQuantity: false };
  return tastingFormSchema.safeParse({ ...input, ...overrides });
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-04-17T12:00:00Z') }));

test.each([{ rating: 1 }, { rating: 5 }, { at: '2026-04-17' }])('%j is accepted', (input) => {
  expect(parseTasting(input).data).toMatchObject(input);
});

test.each([{ rating: 0 }, { rating: 6 }, { at: '2026-04-18' }, { itemId: '' }])(
  '%j is refused',
  (input) => {
    expect(parseTasting(input).error.issues).toMatchObject([{ path: Object.keys(input) }]);
  },
);
