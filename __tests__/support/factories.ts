export function createUser(overrides = {}) {
  return {
    id: 'user-1',
    email: 'collector@vitrine.example',
    locale: 'en',
    unit: 'C',
    currency: 'USD',
    timeZone: 'Europe/Berlin',
    displayCurrency: null,
    exchangeRates: [],
    appearance: 'system',
    alertEmailsEnabled: true,
    points: 0,
    createdAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}

export function createCabinet(overrides = {}) {
  const lastReadingAt = new Date(Date.now() - 20_000).toISOString();
  return {
    id: 'cabinet-1',
    ownerId: 'user-1',
    deviceId: 'device-1',
    name: 'Study humidor',
    category: 'cigar',
    paired: true,
    online: true,
    powerOn: true,
    lightOn: false,
    targetTempC: 18,
    targetHumidity: 69,
    tempAlertMin: 15,
    tempAlertMax: 21,
    humAlertMin: 62,
    humAlertMax: 75,
    lastTempC: 18.2,
    lastHumidity: 68,
    lastReadingAt,
    lastSeenAt: lastReadingAt,
    settingsState: 'synced',
    pendingCommandId: null,
    ...overrides,
  };
}
