import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { Touchable } from '../components/layout';
import { Text } from '../components/Text';
import { radii, spacing } from '../theme/dimensions';

const MAX_FONT_SCALE = 1.2;

export function TabBar(props: BottomTabBarProps): ReactElement {
  const { state, descriptors, navigation, insets } = props;
  return (
    <Container role="tablist" $bottomInset={insets.bottom}>
      {state.routes.map((route, index) => {
        const isSelected = state.index === index;
        const options = descriptors[route.key]?.options ?? {};
        return (
          <TabButton
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={options.tabBarAccessibilityLabel ?? options.title}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
          >
            <Label>
              <Text
                variant={isSelected ? 'secondaryStrong' : 'secondary'}
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {options.title}
              </Text>
              {options.tabBarBadge !== undefined && (
                <Badge>
                  <Text variant="caption" color="onPrimary" allowFontScaling={false}>
                    {options.tabBarBadge}
                  </Text>
                </Badge>
              )}
            </Label>
            <Underline $isVisible={isSelected} />
          </TabButton>
        );
      })}
    </Container>
  );
}

const Container = styled.View<{ $bottomInset: number }>`
  flex-direction: row;
  padding: 0px ${spacing.sm}px ${({ $bottomInset }) => Math.max($bottomInset, spacing.sm)}px;
  background-color: ${({ theme }) => theme.colors.background};
`;

const TabButton = styled(Touchable)`
  flex-grow: 1;
  flex-shrink: 1;
  align-items: center;
  gap: 6px;
  padding: ${spacing.lg}px ${spacing.xs}px ${spacing.sm}px;
`;

const Label = styled.View`
  max-width: 100%;
`;

const Badge = styled.View`
  position: absolute;
  top: -12px;
  right: -14px;
  min-width: 18px;
  align-items: center;
  padding: 0px ${spacing.xs}px;
  border-radius: ${radii.round}px;
  background-color: ${({ theme }) => theme.colors.danger};
`;

const Underline = styled.View<{ $isVisible: boolean }>`
  width: 18px;
  height: 3px;
  border-radius: ${radii.round}px;
  ${({ theme, $isVisible }) => $isVisible && `background-color: ${theme.colors.primary};`}
`;
