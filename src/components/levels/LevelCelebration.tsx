import * as Haptics from 'expo-haptics';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';

import { calculateLevelProgress, type Level } from '../../levels/levels';
import { spacing } from '../../theme/dimensions';
import { useUser } from '../../users/userQueries';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Column } from '../layout';
import { Text } from '../Text';
import { LevelMedal, MEDAL_SIZE } from './LevelMedal';

const RAY_COUNT = 24;
const RAYS_SIZE = MEDAL_SIZE + 64;

/** Opens a dialog when the user's level rises above the highest one seen since the app started. */
export function LevelCelebration(): ReactElement | null {
  const { data: user } = useUser();
  const level = user && calculateLevelProgress(user.points).level;
  const [acknowledgedLevel, setAcknowledgedLevel] = useState(level);
  if (level && !acknowledgedLevel) setAcknowledgedLevel(level);

  if (!level || !acknowledgedLevel || level.number <= acknowledgedLevel.number) return null;
  return <CelebrationDialog level={level} onClose={() => setAcknowledgedLevel(level)} />;
}

function CelebrationDialog(props: { level: Level; onClose: () => void }): ReactElement {
  const { level, onClose } = props;
  const { t } = useTranslation(['levels', 'common']);
  useEffect(() => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success), []);

  return (
    <Dialog testID="level-celebration" onClose={onClose}>
      <Content $gap="xl">
        <Column $align="center" $gap="xs">
          <MedalContainer>
            <Animated.View
              entering={ZoomIn.delay(200).duration(500)}
              style={{ position: 'absolute' }}
            >
              <Rays />
            </Animated.View>
            <Animated.View entering={ZoomIn.duration(400)}>
              <LevelMedal level={level} />
            </Animated.View>
          </MedalContainer>
          <Text variant="secondary" color="textSecondary" align="center">
            {t('celebration')}
          </Text>
          <Text role="alert" variant="statement" align="center">
            {t(`titles.${level.key}`)}
          </Text>
        </Column>
        <Button label={t('common:continue')} onPress={onClose} />
      </Content>
    </Dialog>
  );
}

function Rays(): ReactElement {
  const { colors } = useTheme();
  const center = RAYS_SIZE / 2;
  return (
    <Svg aria-hidden width={RAYS_SIZE} height={RAYS_SIZE}>
      {Array.from({ length: RAY_COUNT }, (_, index) => (
        <Line
          key={index}
          x1={center}
          x2={center}
          y1={index % 2 === 0 ? 4 : 13}
          y2={20}
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinecap="round"
          transform={`rotate(${(360 / RAY_COUNT) * index} ${center} ${center})`}
        />
      ))}
    </Svg>
  );
}

const Content = styled(Column)`
  padding: 0px ${spacing.xl}px ${spacing.xl}px;
`;

const MedalContainer = styled.View`
  width: ${RAYS_SIZE}px;
  height: ${RAYS_SIZE}px;
  align-items: center;
  justify-content: center;
`;
