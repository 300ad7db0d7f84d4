import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { requestConfirmation } from '../store/feedbackStore';

/**
 * Asks before the screen is closed while `isDirty` is true.
 * Returns a function that closes the screen without asking, for use after a save or delete.
 */
export function useDiscardPrompt(isDirty: boolean): (navigate?: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPromptSkipped = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    Keyboard.dismiss();
    const canClose =
      isPromptSkipped.current ||
      (await requestConfirmation({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }));
    if (canClose) navigation.dispatch(data.action);
  });

  return (navigate = navigation.goBack) => {
    isPromptSkipped.current = true;
    navigate();
  };
}
