import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { openCabinetDetail } from '../support/cabinets';
import { createReminder } from '../support/careFactories';
import { createItem } from '../support/collectionFactories';
import { createCabinet } from '../support/factories';
import { FakeCollectionApi } from '../support/FakeCollectionApi';
import { advanceTime, mockApi, pressByRole, renderApp, setOnline } from '../support/renderApp';

/** The last match is on the topmost screen. */
function getRefreshProps() {
  return screen.UNSAFE_getAllByType(RefreshControl).at(-1).props;
}

async function pullToRefresh() {
  await act(async () => getRefreshProps().onRefresh());
  await advanceTime(10);
}

async function openCollection() {
  const api = new FakeCollectionApi(mockApi, { items: [createItem()] });
  await renderApp();
  await pressByRole('tab', 'Collection');
  await screen.findByText('1964 Exclusivo');
  return api;
}

describe('pull to refresh', () => {
  test('reloads Home', async () => {
    await renderApp();
    await screen.findByText('Add your first cabinet');
    mockApi.onGet('/cabinets').reply(200, [createCabinet()]);
    await pullToRefresh();
    expect(screen.getByText('Study humidor')).toBeOnTheScreen();
  });

  test('reloads the collection', async () => {
    const api = await openCollection();
    api.items.set('item-2', createItem({ id: 'item-2', name: 'Siglo VI' }));
    await pullToRefresh();
    expect(screen.getByText('Siglo VI')).toBeOnTheScreen();
  });

  test('reloads the reminders', async () => {
    await renderApp();
    await pressByRole('tab', 'Reminders');
    mockApi.onGet('/reminders').reply(200, [createReminder()]);
    await pullToRefresh();
    expect(screen.getByText('Coming up')).toBeOnTheScreen();
  });

  test('shows its spinner until the response arrives', async () => {
    const api = await openCollection();
    api.readDelayMs = 1000;
    await pullToRefresh();
    expect(getRefreshProps().refreshing).toBe(true);
    await advanceTime(1000);
    expect(getRefreshProps().refreshing).toBe(false);
  });

  test('shows no spinner offline', async () => {
    await openCollection();
    await setOnline(false);
    await pullToRefresh();
    expect(getRefreshProps().refreshing).toBe(false);
  });
});

describe('after a poll times out', () => {
  beforeEach(async () => {
    await openCabinetDetail();
    mockApi.onGet('/cabinets').timeout();
    await advanceTime(17_000);
  });

  test('the cached reading stays', () => {
    expect(screen.getByTestId('climate-panel')).toHaveTextContent(/18\.2/);
  });

  test('the power control is disabled and marked Offline', () => {
    const powerControl = screen.getByRole('button', { name: 'Power on' });
    expect(powerControl).toBeDisabled();
    expect(powerControl).toHaveTextContent(/Offline/);
  });
});
