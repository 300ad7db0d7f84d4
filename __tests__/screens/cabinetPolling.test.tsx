import { screen } from '@testing-library/react-native';

import { createCabinet } from '../support/factories';
import { advanceTime, mockApi, pressButton, renderApp } from '../support/renderApp';

test('Cabinet Detail shows a new reading after 15 seconds', async () => {
  mockApi.onGet('/cabinets').reply(200, [createCabinet()]);
  await renderApp();
  await pressButton(/Study humidor/);

  mockApi.onGet('/cabinets').reply(200, [createCabinet({ lastTempC: 19.4 })]);
  await advanceTime(14_000);
  expect(screen.getByTestId('climate-panel')).toHaveTextContent(/18\.2/);
  await advanceTime(1100);
  expect(screen.getByTestId('climate-panel')).toHaveTextContent(/19\.4/);
});
