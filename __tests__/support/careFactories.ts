export function createReminder(overrides = {}) {
  return {
    id: 'reminder-1',
    ownerId: 'user-1',
    cabinetId: 'cabinet-1',
    kind: 'inspection',
    title: 'Routine inspection',
    dueAt: new Date(Date.now() + 3 * 86_400_000).toISOString(),
    intervalDays: 7,
    timeOfDay: null,
    done: false,
    lastCompletedOn: null,
    createdAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}

export function createDailyReminder(overrides = {}) {
  const schedule = { kind: 'daily', dueAt: null, intervalDays: null, timeOfDay: '08:00' };
  return createReminder({ ...schedule, title: 'Wind the watches', ...overrides });
}

export function createAlert(overrides = {}) {
  return {
    id: `alert-${overrides.sequence ?? 1}`,
    sequence: 1,
    cabinetId: 'cabinet-1',
    cabinetName: 'Study humidor',
    category: 'cigar',
    type: 'humHigh',
    value: 85,
    limit: 75,
    offlineSince: null,
    at: new Date(Date.now() - 12 * 60_000).toISOString(),
    read: false,
    ...overrides,
  };
}

export function createCare(overrides = {}) {
  const risk = { level: 'low', exposureHours: 0 };
  return { measuredHours: 168, timeInRangePercent: 96, mold: risk, beetle: risk, ...overrides };
}

/** Serves `alerts`, oldest first, from the alert routes. A test may push to the array later. */
export function mockAlertRoutes(mockApi, alerts) {
  mockApi.onGet('/alerts').reply(({ params: { beforeSequence = Infinity, limit } }) => {
    const olderAlerts = alerts.filter(({ sequence }) => sequence < beforeSequence);
    return [200, olderAlerts.reverse().slice(0, limit)];
  });
  mockApi.onGet('/alerts/updates').reply(({ params: { afterSequence = Infinity } }) => {
    const page = alerts.filter(({ sequence }) => sequence > Number(afterSequence)).slice(0, 100);
    const unreadCount = alerts.filter(({ read }) => !read).length;
    const cursor = (page.at(-1) ?? alerts.at(-1))?.sequence ?? 0;
    return [200, { unreadCount, alerts: page, cursor }];
  });
}
