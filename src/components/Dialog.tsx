import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useTheme } from 'styled-components/native';
import { create } from 'zustand';

import { radii, spacing } from '../theme/dimensions';
import { Column } from './layout';

const MAX_HEIGHT_RATIO = 0.75;

const useOpenDialogCount = create(() => 0);

interface Props extends PropsWithChildren {
  testID?: string;
  onClose: () => void;
}

/** A centered dialog that is open while it is mounted. Its content scrolls at large font sizes. */
export function Dialog({ testID, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();

  useEffect(() => {
    // The keyboard would cover the dialog's buttons.
    Keyboard.dismiss();
    useOpenDialogCount.setState((count) => count + 1);
    return () => useOpenDialogCount.setState((count) => count - 1);
  }, []);

  return (
    <Portal>
      <Modal
        visible
        testID={testID}
        overlayAccessibilityLabel={t('close')}
        onDismiss={onClose}
        contentContainerStyle={{
          marginHorizontal: spacing.xl,
          paddingTop: spacing.xl,
          borderRadius: radii.sheet,
          backgroundColor: colors.surface,
        }}
      >
        <ScrollView alwaysBounceVertical={false} style={{ maxHeight: height * MAX_HEIGHT_RATIO }}>
          {children}
        </ScrollView>
      </Modal>
    </Portal>
  );
}

/** Hides `children` from screen readers while a `Dialog` is open, which Paper does not do. */
export function DialogBackground({ children }: PropsWithChildren): ReactElement {
  const isDialogOpen = useOpenDialogCount((count) => count > 0);
  return (
    <Column $fill collapsable={false} aria-hidden={isDialogOpen}>
      {children}
    </Column>
  );
}
