import type { ReactElement } from 'react';
import { Snackbar } from 'react-native-paper';

import { hideSnackbar, useFeedbackStore } from '../store/feedbackStore';
import { radii, sizes } from '../theme/dimensions';

/** Clears the tab bar and a form's pinned button. */
const BOTTOM_OFFSET = 76;

/** Displays the message of `showSnackbar`. Mounted once, above the navigator. */
export function SnackbarHost(): ReactElement | null {
  const message = useFeedbackStore((state) => state.snackbarMessage);
  if (!message) return null;

  return (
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
  );
}
