import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '../../api/schema';
import { Card, Column, Row } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { calculateLevelProgress } from '../../levels/levels';

export function AccountCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('levels');
  const { formatNumber } = useFormatters();
  const { level, nextLevel, progress } = calculateLevelProgress(user.points);
  const progressText = nextLevel
    ? t('pointsToNext', {
        points: formatNumber(nextLevel.minPoints - user.points),
        title: t(`titles.${nextLevel.key}`),
      })
    : t('highestLevel');

  return (
    <Card testID="account-card" $gap="md">
      <Column>
        <Text variant="title">
          {t('numberAndTitle', { number: level.number, title: t(`titles.${level.key}`) })}
        </Text>
        <Text variant="detail" color="textSecondary" numberOfLines={2}>
          {user.email}
        </Text>
      </Column>
      <ProgressBar label={progressText} progress={progress} />
      <Row $wrap $justify="space-between" $gap="xs">
        <Text variant="numberSmall">
          {formatNumber(user.points)} {t('pointsUnit', { count: user.points })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {progressText}
        </Text>
      </Row>
    </Card>
  );
}
