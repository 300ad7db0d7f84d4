import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveConfirmation, useFeedbackStore } from '../store/feedbackStore';
import { spacing } from '../theme/dimensions';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Column } from './layout';
import { Text } from './Text';

/** Displays the request of `requestConfirmation`. Mounted once, above the navigator. */
export function ConfirmationDialog(): ReactElement | null {
  const { t } = useTranslation();
  const confirmation = useFeedbackStore((state) => state.confirmation);
  if (!confirmation) return null;

  return (
    <Dialog testID="confirmation-dialog" onClose={() => resolveConfirmation(false)}>
      <Column $gap="xl" style={{ paddingHorizontal: spacing.xl }}>
        <Column $gap="sm">
          <Text role="heading" variant="title">
            {confirmation.title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {confirmation.message}
          </Text>
        </Column>
        <Column $gap="xs" style={{ paddingBottom: spacing.md }}>
          <Button
            label={confirmation.confirmLabel}
            isDestructive={confirmation.isDestructive}
            onPress={() => resolveConfirmation(true)}
          />
          <Button
            variant="text"
            label={confirmation.cancelLabel ?? t('cancel')}
            onPress={() => resolveConfirmation(false)}
          />
        </Column>
      </Column>
    </Dialog>
  );
}
