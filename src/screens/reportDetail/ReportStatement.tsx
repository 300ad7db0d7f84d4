import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { Text as NativeText } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import type { Report } from '../../api/schema';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { formatMoney } from '../../money/formatMoney';
import { useCurrencySettings } from '../../money/useCurrencySettings';
import { convertTotals } from '../../reports/valueTrend';
import { spacing } from '../../theme/dimensions';

/** The report in two sentences, with its figures emphasized. */
export function ReportStatement({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('reports');
  const formatters = useFormatters();
  const { fontFamily, fontWeight } = useTheme().typography.title;
  const { amounts } = convertTotals(report.valueAtEnd, useCurrencySettings());

  return (
    <Container>
      <Text variant="statement" testID="report-statement">
        <Trans
          t={t}
          i18nKey={`statement.${report.inProgress ? 'inProgress' : report.kind}`}
          values={{
            items: t('itemCount', { count: report.itemsAdded }),
            tastings: t('tastingCount', { count: report.tastings }),
            value: amounts.map((money) => formatMoney(money, formatters)).join(' + '),
          }}
          components={{ figure: <NativeText style={{ fontFamily, fontWeight }} /> }}
        />
      </Text>
    </Container>
  );
}

const Container = styled.View`
  padding-bottom: ${spacing.sm}px;
`;
