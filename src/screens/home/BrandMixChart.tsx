import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PieChart } from 'react-native-gifted-charts';
import styled, { useTheme } from 'styled-components/native';

import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import type { BrandShare } from '../../items/brands';
import type { ColorName } from '../../theme/colors';
import { radii } from '../../theme/dimensions';

const BRAND_COLORS: ColorName[] = ['cigar', 'wine', 'watch', 'tea', 'humidity'];
const OUTER_RADIUS = 50;
const INNER_RADIUS = 32;

export function BrandMixChart(props: { shares: BrandShare[]; pieceCount: number }): ReactElement {
  const { shares, pieceCount } = props;
  const { t } = useTranslation('home');
  const { colors } = useTheme();
  const percentFormat = useFormatters().getNumberFormat({ style: 'percent' });
  const slices = shares.map((share, index) => ({
    label: share.name ?? t('otherBrands'),
    value: share.pieceCount,
    percentage: percentFormat.format(share.pieceCount / pieceCount),
    color: colors[(share.name !== null && BRAND_COLORS[index]) || 'textSecondary'],
  }));
  const summary = slices.map(({ label, percentage }) => `${label} ${percentage}`).join(', ');

  return (
    <Row accessible role="img" aria-label={t('brandMix', { summary })} $gap="lg">
      <PieChart
        donut
        data={slices.map(({ value, color }) => ({ value, color }))}
        radius={OUTER_RADIUS}
        innerRadius={INNER_RADIUS}
        innerCircleColor={colors.surface}
        strokeColor={colors.surface}
        strokeWidth={2}
      />
      <Column $fill>
        {slices.map(({ label, percentage, color }, index) => (
          <Row key={index} $gap="sm">
            <LegendDot $color={color} />
            <Column $fill>
              <Text variant="caption" numberOfLines={1}>
                {label}
              </Text>
            </Column>
            <Text variant="numberSmall" color="textSecondary">
              {percentage}
            </Text>
          </Row>
        ))}
      </Column>
    </Row>
  );
}

const LegendDot = styled.View<{ $color: string }>`
  width: 8px;
  height: 8px;
  border-radius: ${radii.round}px;
  background-color: ${({ $color }) => $color};
`;
