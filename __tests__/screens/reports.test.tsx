import { fireEvent, screen } from '@testing-library/react-native';

import { createItem, createTasting } from '../support/collectionFactories';
import { mockApi, pressButton, pressByRole, renderApp } from '../support/renderApp';

function createReport(overrides = {}) {
  return {
    period: '2026-04',
    kind: 'month',
    inProgress: false,
    itemsAdded: 0,
    tastings: 0,
    valueAtStart: [],
    valueAtEnd: [],
    valueTrend: [{ date: '2026-04-30', totals: [] }],
    tastingsByMonth: [{ month: '2026-04', count: 0 }],
    additions: [],
    bestTastings: [],
    ...overrides,
  };
}

async function openReport(report) {
  mockApi.onGet('/reports').reply(200, [report]);
  mockApi.onGet(`/reports/${report.period}`).reply(200, report);
  await renderApp();
  await pressByRole('tab', 'More');
  await pressButton(/^Reports/);
  await pressButton(/^April/);
  await screen.findByTestId('report-statement');
}

function layOutPlot(testID) {
  fireEvent(screen.getByTestId(testID), 'layout', { nativeEvent: { layout: { width: 280 } } });
}

test('the list has months and years', async () => {
  mockApi
    .onGet('/reports')
    .reply(200, [createReport({ period: '2026', kind: 'year' }), createReport()]);
  await renderApp();
  await pressByRole('tab', 'More');
  await pressButton(/^Reports/);
  expect(screen.getByRole('button', { name: /^2026/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^April/ })).toBeOnTheScreen();
});

test('a period without activity shows zeros', async () => {
  await openReport(createReport());
  expect(screen.getByTestId('report-statement')).toHaveTextContent(
    'You added 0 items and logged 0 tastings. Your collection closed the month at $0.',
  );
});

test('the current period is titled "so far"', async () => {
  await openReport(createReport({ inProgress: true }));
  expect(screen.getByText('April 2026 so far')).toBeOnTheScreen();
});

test('the value chart shows the selected currency', async () => {
  const totals = [
    { currency: 'EUR', amount: '50.50' },
    { currency: 'USD', amount: '180.00' },
  ];
  const valueAtStart = [{ currency: 'EUR', amount: '70.00' }];
  await openReport(createReport({ valueAtStart, valueTrend: [{ date: '2026-04-30', totals }] }));
  layOutPlot('value-plot');
  expect(screen.getByLabelText('Value trend, from $0 to $180')).toBeOnTheScreen();

  await pressByRole('radio', 'EUR');
  expect(screen.getByLabelText('Value trend, from €70 to €50.50')).toBeOnTheScreen();
  expect(screen.getByText('−€19.50')).toBeOnTheScreen();
});

test('the tastings chart has a text summary', async () => {
  const tastingsByMonth = [
    { month: '2026-03', count: 3 },
    { month: '2026-04', count: 1 },
  ];
  await openReport(createReport({ tastingsByMonth, bestTastings: [createTasting()] }));
  layOutPlot('tastings-plot');
  expect(screen.getByLabelText('March 2026: 3 tastings. April 2026: 1 tasting.')).toBeOnTheScreen();
});

test('an addition that was deleted since cannot be opened', async () => {
  const additions = [
    createItem({ name: 'Existing', deleted: false }),
    createItem({ id: 'item-2', name: 'Deleted', deleted: true }),
  ];
  await openReport(createReport({ itemsAdded: 2, additions }));
  expect(screen.getByRole('button', { name: /Existing/ })).toBeOnTheScreen();
  expect(screen.getByText('Deleted')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Deleted/ })).toBeNull();
});

test('the shop says "Coming soon"', async () => {
  await renderApp();
  await pressByRole('tab', 'More');
  await pressButton(/^Shop/);
  expect(screen.getByText('Coming soon')).toBeOnTheScreen();
});

test('a best tasting that this phone has not loaded cannot be opened', async () => {
  await openReport(createReport({ bestTastings: [createTasting()] }));
  expect(screen.getByTestId('tasting-row')).toHaveTextContent(/1964 Exclusivo/);
  expect(screen.queryByRole('button', { name: /1964 Exclusivo/ })).toBeNull();
});
