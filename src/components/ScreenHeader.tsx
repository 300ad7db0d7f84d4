import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { sizes, spacing } from '../theme/dimensions';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** A tab has a larger title and no back button. */
  isTab?: boolean;
  actions?: ReactNode;
}

export function ScreenHeader({ title, isTab = false, actions }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Container $isTab={isTab}>
      {!isTab && (
        <IconButton icon="chevron-left" size={28} label={t('goBack')} onPress={navigation.goBack} />
      )}
      <TitleContainer $isTab={isTab}>
        <Text role="heading" variant={isTab ? 'display' : 'title'} numberOfLines={2}>
          {title}
        </Text>
      </TitleContainer>
      {actions}
    </Container>
  );
}

const Container = styled.View<{ $isTab: boolean }>`
  flex-direction: row;
  flex-wrap: ${({ $isTab }) => ($isTab ? 'wrap' : 'nowrap')};
  align-items: center;
  gap: ${spacing.xs}px;
  min-height: 64px;
  padding: ${spacing.sm}px ${sizes.screenMargin}px ${spacing.sm}px
    ${({ $isTab }) => ($isTab ? sizes.screenMargin : spacing.sm)}px;
`;

/** A tab's title keeps its width and moves the actions to the next line. Other titles wrap. */
const TitleContainer = styled.View<{ $isTab: boolean }>`
  flex-grow: 1;
  flex-shrink: 1;
  flex-basis: ${({ $isTab }) => ($isTab ? 'auto' : '0px')};
`;
