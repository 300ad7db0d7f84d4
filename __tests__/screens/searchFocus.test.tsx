import { screen } from '@testing-library/react-native';

import { createItem } from '../support/collectionFactories';
import { FakeCollectionApi } from '../support/FakeCollectionApi';
import { fillField, mockApi, pressByRole, renderApp } from '../support/renderApp';

const SEARCH_LABEL = 'Search name, brand or notes';

// A remounted input loses focus, which closes the keyboard.
test('the search input stays mounted when the search empties the list', async () => {
  new FakeCollectionApi(mockApi, { items: [createItem()] });
  await renderApp();
  await pressByRole('tab', 'Collection');
  const input = await screen.findByLabelText(SEARCH_LABEL);

  await fillField(SEARCH_LABEL, 'zzz');

  expect(screen.queryByTestId('item-row')).toBeNull();
  expect(input).toBeOnTheScreen();
});
