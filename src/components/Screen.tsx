import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { sizes, spacing } from '../theme/dimensions';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

type FrameProps = PropsWithChildren<Partial<ScreenHeaderProps>>;

/** The safe area and header, without scrolling. A screen with a virtualized list uses this. */
export function ScreenFrame({ title, isTab, actions, children }: FrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Frame $topInset={insets.top}>
      {title !== undefined && <ScreenHeader title={title} isTab={isTab} actions={actions} />}
      {children}
    </Frame>
  );
}

interface ScreenProps extends FrameProps {
  /** Pinned below the content, and above the keyboard while it is open. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** A scrolling screen that keeps the focused field and `footer` clear of the keyboard. */
export function Screen({ footer, onRefresh, children, ...frameProps }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const contentBottomInset = frameProps.isTab || footer ? 0 : insets.bottom;

  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={{
          flexGrow: 1,
          gap: spacing.md,
          paddingHorizontal: sizes.screenMargin,
          paddingBottom: spacing.xl + contentBottomInset,
        }}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer $bottomInset={insets.bottom}>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}

const Frame = styled.View<{ $topInset: number }>`
  flex: 1;
  padding-top: ${({ $topInset }) => $topInset + spacing.sm}px;
  background-color: ${({ theme }) => theme.colors.background};
`;

const Footer = styled.View<{ $bottomInset: number }>`
  gap: ${spacing.xs}px;
  padding: ${spacing.md}px ${sizes.screenMargin}px
    ${({ $bottomInset }) => $bottomInset + spacing.lg}px;
  background-color: ${({ theme }) => theme.colors.background};
`;
