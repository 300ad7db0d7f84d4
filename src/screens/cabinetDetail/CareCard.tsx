import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Cabinet, Care, Risk, RiskLevel } from '../../api/schema';
import { useCare } from '../../care/careQueries';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Card, Column, Row } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { QueryContent } from '../../components/QueryContent';
import { CardSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import type { ColorName } from '../../theme/colors';

const RISK_ICONS = { mold: 'bacteria-outline', beetle: 'bug-outline' } as const;

const LEVEL_COLORS: Record<RiskLevel, ColorName> = {
  notEnoughData: 'textSecondary',
  low: 'success',
  elevated: 'primary',
  high: 'danger',
};

export function CareCard({ cabinet }: { cabinet: Cabinet }): ReactElement {
  const { t } = useTranslation(['care', 'reminders']);
  const navigation = useNavigation();
  const careQuery = useCare(cabinet);

  return (
    <QueryContent query={careQuery} skeleton={<CardSkeleton height={160} />}>
      {(care) => (
        <Card testID="care-card" $gap="lg">
          <Row $justify="space-between" $gap="sm" $wrap>
            <Text role="heading" variant="bodyStrong">
              {t('title')}
            </Text>
            <Text variant="detail" color="textSecondary">
              {t('period')}
            </Text>
          </Row>
          <TimeInRange care={care} />
          <RiskRow name="mold" risk={care.mold} />
          {care.beetle && <RiskRow name="beetle" risk={care.beetle} />}
          <Button
            variant="tonal"
            label={t('reminders:add')}
            onPress={() => navigation.navigate('ReminderForm', { cabinetId: cabinet.id })}
          />
        </Card>
      )}
    </QueryContent>
  );
}

function TimeInRange({ care }: { care: Care }): ReactElement {
  const { t } = useTranslation('care');
  const { getNumberFormat } = useFormatters();
  const share = care.timeInRangePercent === null ? null : care.timeInRangePercent / 100;

  return (
    <Column $gap="sm">
      <Row accessible $align="baseline" $justify="space-between" $gap="sm" $wrap>
        <Text variant="secondary">{t('timeInRange')}</Text>
        {share === null ? (
          <Text variant="secondaryStrong" color="textSecondary">
            {t('levels.notEnoughData')}
          </Text>
        ) : (
          <Text variant="numberLarge">{getNumberFormat({ style: 'percent' }).format(share)}</Text>
        )}
      </Row>
      {share !== null && <ProgressBar label={t('timeInRange')} progress={share} />}
      <Text variant="caption" color="textSecondary">
        {t('measuredHours', { hourCount: care.measuredHours })}
      </Text>
    </Column>
  );
}

function RiskRow({ name, risk }: { name: keyof typeof RISK_ICONS; risk: Risk }): ReactElement {
  const { t } = useTranslation('care');
  const color = LEVEL_COLORS[risk.level];

  return (
    <Row accessible $align="flex-start" $gap="md">
      <IconTile icon={RISK_ICONS[name]} color={color} />
      <Column $fill $gap="xs">
        <Row $justify="space-between" $gap="xs" $wrap>
          <Text variant="secondaryStrong">{t(`${name}.title`)}</Text>
          <Text variant="secondaryStrong" color={color}>
            {t(`levels.${risk.level}`)}
          </Text>
        </Row>
        <Text variant="detail" color="textSecondary">
          {t(`${name}.${risk.level}`, { hourCount: risk.exposureHours })}
        </Text>
      </Column>
    </Row>
  );
}
