import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { hideSnackbar, useFeedbackStore } from '../store/feedbackStore';
import { radii, sizes } from '../theme/dimensions';

/** Clears the tab bar and a form's pinned button. */
const BOTTOM_OFFSET = 76;

/** Displays the message of `showSnackbar`. Mounted once, above the navigator and keyboard. */
export function SnackbarHost(): ReactElement | null {
  const message = useFeedbackStore((state) => state.snackbarMessage);
  const insets = useSafeAreaInsets();
  useAnnouncement(message?.text);
  if (!message) return null;

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      <Snackbar
        key={message.text}
        visible
        action={message.action}
        onDismiss={hideSnackbar}
        wrapperStyle={{ bottom: BOTTOM_OFFSET }}
        style={{ marginHorizontal: sizes.screenMargin, borderRadius: radii.field }}
      >
        {message.text}
      </Snackbar>
    </KeyboardStickyView>
  );
}
