import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { BACKDROP_COLOR } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/dimensions';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: BACKDROP_COLOR }}>
        <Backdrop aria-hidden onPress={onClose} $minHeight={insets.top + sizes.touchTarget} />
        <Panel onAccessibilityEscape={onClose} $bottomInset={insets.bottom}>
          <Row $justify="space-between">
            <Text role="heading" variant="title">
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </Row>
          {children}
        </Panel>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const Backdrop = styled.Pressable<{ $minHeight: number }>`
  flex-grow: 1;
  min-height: ${({ $minHeight }) => $minHeight}px;
`;

const Panel = styled.View<{ $bottomInset: number }>`
  flex-shrink: 1;
  gap: ${spacing.md}px;
  padding: ${spacing.lg}px ${sizes.screenMargin}px
    ${({ $bottomInset }) => $bottomInset + spacing.lg}px;
  border: 1px solid ${({ theme }) => theme.colors.surfaceMuted};
  border-bottom-width: 0px;
  border-top-left-radius: ${radii.sheet}px;
  border-top-right-radius: ${radii.sheet}px;
  background-color: ${({ theme }) => theme.colors.background};
`;
