import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import type { ReportSummary } from '../../api/schema';
import { Icon } from '../../components/Icon';
import { cardStyles, Column, Touchable } from '../../components/layout';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { formatMoney } from '../../money/formatMoney';
import { useCurrencySettings } from '../../money/useCurrencySettings';
import { formatPeriod } from '../../reports/periods';
import { convertTotals } from '../../reports/valueTrend';
import { getTintColor } from '../../theme/colors';
import { spacing } from '../../theme/dimensions';
import { joinDetails } from '../../utils/details';

/** A month, or a year, which is tinted and heads its months. */
export function ReportRow(props: { summary: ReportSummary; onPress: () => void }): ReactElement {
  const { period, kind, inProgress, itemsAdded, tastings, valueAtEnd } = props.summary;
  const { t } = useTranslation('reports');
  const formatters = useFormatters();
  const { amounts } = convertTotals(valueAtEnd, useCurrencySettings());
  const isYear = kind === 'year';
  const periodName = formatPeriod(period, formatters, 'month');

  return (
    <Container role="button" testID={`report-${period}`} $isYear={isYear} onPress={props.onPress}>
      <Column $fill $gap="xs">
        <Text variant={isYear ? 'title' : 'bodyStrong'}>
          {inProgress ? t('soFar', { period: periodName }) : periodName}
        </Text>
        <Text variant="detail" color={isYear ? 'text' : 'textSecondary'}>
          {joinDetails(
            t('additionCount', { count: itemsAdded }),
            t('tastingCount', { count: tastings }),
          )}
        </Text>

        <Text variant="numberSmall">
          {amounts.map((money) => formatMoney(money, formatters)).join(' + ')}
        </Text>
      </Column>
      <Icon name="chevron-right" color="textSecondary" size={20} />
    </Container>
  );
}

const Container = styled(Touchable)<{ $isYear: boolean }>`
  ${cardStyles}
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  ${({ theme, $isYear }) => $isYear && `background-color: ${getTintColor(theme.colors.primary)};`}
`;
