import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';

import { createQueryClient } from '../../src/api/queryClient';
import { CareCard } from '../../src/screens/cabinetDetail/CareCard';
import { AppThemeProvider } from '../../src/theme/AppThemeProvider';
import { createCare } from '../support/careFactories';
import { createCabinet } from '../support/factories';
import { mockApi } from '../support/renderApp';

function renderCareCard(care) {
  mockApi.onGet('/cabinets/cabinet-1/care').reply(200, createCare(care));
  render(
    <AppThemeProvider>
      <QueryClientProvider client={createQueryClient()}>
        <NavigationContainer>
          <CareCard cabinet={createCabinet()} />
        </NavigationContainer>
      </QueryClientProvider>
    </AppThemeProvider>,
  );
  return screen.findByTestId('care-card');
}

test('the care card shows time in range, and a risk with its advice', async () => {
  const card = await renderCareCard({ mold: { level: 'elevated', exposureHours: 14 } });
  expect(card).toHaveTextContent(/96%.*Mold riskElevatedIt was damp enough for mold for 14 hours/);
});

test('missing data is not shown as a low risk', async () => {
  const mold = { level: 'notEnoughData', exposureHours: 0 };
  const card = await renderCareCard({ timeInRangePercent: null, mold, beetle: null });
  expect(card).toHaveTextContent(/Mold riskNot enough data/);
  expect(card).not.toHaveTextContent(/Low|%/);
});
