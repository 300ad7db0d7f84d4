import { screen } from '@testing-library/react-native';

import { createUser } from '../support/factories';
import { mockApi, pressButton, renderApp } from '../support/renderApp';

beforeEach(async () => {
  mockApi.onGet('/me').reply(200, createUser({ points: 550 }));
  await renderApp();
  await pressButton(/^Lv3/);
});

test('the title and points are shown', () => {
  expect(screen.getByRole('heading', { name: 'Connoisseur' })).toBeOnTheScreen();
  expect(screen.getByTestId('points')).toHaveTextContent(/^550\s?points$/);
});

test('the bar shows the progress to the next level', () => {
  expect(screen.getByRole('progressbar', { name: '250 to Senior Collector' })).toHaveProp(
    'aria-valuenow',
    50,
  );
});

test('the points of each action are listed', () => {
  expect(screen.root).toHaveTextContent(/\+5Add an item\+10Log a tasting\+2Inspect/);
});
