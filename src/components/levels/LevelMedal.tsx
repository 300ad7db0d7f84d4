import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import type { Level } from '../../levels/levels';
import { badgeColors } from '../../theme/colors';
import { radii, spacing } from '../../theme/dimensions';
import { fontFamilies } from '../../theme/typography';

export const MEDAL_SIZE = 132;

export function LevelMedal({ level }: { level: Level }): ReactElement {
  const { t } = useTranslation('levels');
  return (
    <LinearGradient
      colors={badgeColors.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{
        width: MEDAL_SIZE,
        height: MEDAL_SIZE,
        padding: spacing.sm,
        borderRadius: radii.round,
      }}
    >
      <Ring>
        <Label allowFontScaling={false}>{t('number', { number: level.number })}</Label>
      </Ring>
    </LinearGradient>
  );
}

const Ring = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  border: 1px solid ${badgeColors.text};
  border-radius: ${radii.round}px;
`;

const Label = styled.Text`
  padding-top: ${spacing.sm}px;
  color: ${badgeColors.text};
  font-family: ${fontFamilies.serifMedium};
  font-size: 42px;
`;
