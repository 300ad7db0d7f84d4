import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import type { Level } from '../../levels/levels';
import { badgeColors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/dimensions';
import { Touchable } from '../layout';
import { Text } from '../Text';

/** A pill with the level's number and title. It opens the Level screen. */
export function LevelBadge({ level }: { level: Level }): ReactElement {
  const { t } = useTranslation('levels');
  const navigation = useNavigation();
  return (
    <TouchTarget role="button" testID="level-badge" onPress={() => navigation.navigate('Level')}>
      <LinearGradient
        colors={badgeColors.gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={{ paddingVertical: 6, paddingHorizontal: spacing.md, borderRadius: radii.round }}
      >
        <Text
          variant="detail"
          maxFontSizeMultiplier={1.3}
          style={{ color: badgeColors.text, fontWeight: 500 }}
        >
          {t('numberAndTitle', { number: level.number, title: t(`titles.${level.key}`) })}
        </Text>
      </LinearGradient>
    </TouchTarget>
  );
}

const TouchTarget = styled(Touchable)`
  min-height: ${sizes.touchTarget}px;
  justify-content: center;
`;
