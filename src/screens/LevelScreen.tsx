import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '../components/Icon';
import { Card, Column, Row } from '../components/layout';
import { LevelMedal, MEDAL_SIZE } from '../components/levels/LevelMedal';
import { ProgressBar } from '../components/ProgressBar';
import { QueryContent } from '../components/QueryContent';
import { Screen } from '../components/Screen';
import { CardSkeleton } from '../components/Skeleton';
import { Text } from '../components/Text';
import { useFormatters } from '../hooks/useFormatters';
import { calculateLevelProgress, LEVELS, POINT_SOURCES, type Level } from '../levels/levels';
import { spacing } from '../theme/dimensions';
import { useUser } from '../users/userQueries';

const PATH_ICONS = {
  reached: 'check-circle',
  current: 'star-circle',
  locked: 'circle-outline',
} satisfies Record<string, IconName>;

export function LevelScreen(): ReactElement {
  const { t } = useTranslation('levels');
  const userQuery = useUser();
  return (
    <Screen title={t('title')} onRefresh={userQuery.refetch}>
      <QueryContent query={userQuery} skeleton={<CardSkeleton height={MEDAL_SIZE} />}>
        {({ points }) => <LevelContent points={points} />}
      </QueryContent>
    </Screen>
  );
}

function LevelContent({ points }: { points: number }): ReactElement {
  const { t } = useTranslation('levels');
  const { formatNumber } = useFormatters();
  const { level, nextLevel, progress } = calculateLevelProgress(points);
  const progressText = nextLevel
    ? t('pointsToNext', {
        points: formatNumber(nextLevel.minPoints - points),
        title: t(`titles.${nextLevel.key}`),
      })
    : t('highestLevel');

  return (
    <>
      <Column $align="center" $gap="md">
        <LevelMedal level={level} />
        <Text role="heading" variant="display" align="center">
          {t(`titles.${level.key}`)}
        </Text>
      </Column>
      <Card $gap="sm">
        <Row $wrap $justify="space-between" $align="baseline" $gap="xs">
          <Row testID="points" $align="baseline" $gap="xs">
            <Text variant="numberLarge">{formatNumber(points)}</Text>
            <Text variant="secondary" color="textSecondary">
              {t('pointsUnit', { count: points })}
            </Text>
          </Row>
          <Text variant="detail" color="textSecondary">
            {progressText}
          </Text>
        </Row>
        <ProgressBar label={progressText} progress={progress} />
      </Card>
      <Card $gap="xl">
        {LEVELS.map((pathLevel) => (
          <PathRow key={pathLevel.key} level={pathLevel} currentLevel={level} />
        ))}
      </Card>
      <Row $gap="sm" $align="stretch">
        {POINT_SOURCES.map((source) => (
          <Card key={source.key} accessible $fill style={{ paddingHorizontal: spacing.xs }}>
            <Text variant="numberLarge" color="primary" align="center">
              {t('pointsEarned', { points: source.points })}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              {t(`sources.${source.key}`)}
            </Text>
          </Card>
        ))}
      </Row>
    </>
  );
}

function PathRow({ level, currentLevel }: { level: Level; currentLevel: Level }): ReactElement {
  const { t } = useTranslation('levels');
  const { formatNumber } = useFormatters();
  const isLocked = level.number > currentLevel.number;
  const unlockedStatus = level === currentLevel ? 'current' : 'reached';
  const status = isLocked ? 'locked' : unlockedStatus;
  const label = t('numberAndTitle', { number: level.number, title: t(`titles.${level.key}`) });

  return (
    <Row accessible aria-label={t(`path.${status}`, { label, points: level.minPoints })} $gap="md">
      <Icon name={PATH_ICONS[status]} color={isLocked ? 'textSecondary' : 'primary'} />
      <Column $fill>
        <Text color={isLocked ? 'textSecondary' : 'text'}>{label}</Text>
      </Column>
      <Text variant="numberSmall" color="textSecondary">
        {formatNumber(level.minPoints)}
      </Text>
    </Row>
  );
}
