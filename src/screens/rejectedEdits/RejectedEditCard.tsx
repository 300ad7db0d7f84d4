import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCabinets } from '../../cabinets/cabinetQueries';
import { Button } from '../../components/Button';
import { FactRow } from '../../components/FactRow';
import { Card, Column } from '../../components/layout';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { getErrorCodeMessage } from '../../i18n/errorMessages';
import { describeEdit } from '../../items/describeEdit';
import { requestConfirmation, showSnackbar } from '../../store/feedbackStore';
import type { QueuedEdit } from '../../sync/edits';
import { useSyncSession } from '../../sync/SyncProvider';

export function RejectedEditCard({ queuedEdit }: { queuedEdit: QueuedEdit }): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { queue } = useSyncSession();
  const { data: cabinets = [] } = useCabinets();
  const facts = describeEdit(queuedEdit.edit, cabinets, useFormatters());
  const errorCode = queuedEdit.rejection?.code;
  const resolution = useMutation({
    mutationFn: (action: 'retryEdit' | 'discardEdit') => queue[action](queuedEdit),
    onError: () => showSnackbar(t('writeFailed')),
  });

  async function discardEdit(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('common:discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) resolution.mutate('discardEdit');
  }

  return (
    <Card testID="rejected-edit" $gap="md">
      <Column>
        <Text variant="caption" color="textSecondary">
          {t(`editTypes.${queuedEdit.edit.type}`)}
        </Text>
        <Text variant="title">{queuedEdit.itemName}</Text>
        <Text variant="secondary" color="danger">
          {errorCode === 'NOT_FOUND' ? t('recordMissing') : getErrorCodeMessage(errorCode)}
        </Text>
      </Column>
      {facts.map((fact) => (
        <FactRow key={fact.label} {...fact} />
      ))}
      <Column $gap="xs">
        <Button
          variant="tonal"
          label={t('common:retry')}
          isLoading={resolution.isPending}
          onPress={() => resolution.mutate('retryEdit')}
        />
        <Button
          variant="text"
          isDestructive
          label={t('common:discard.confirm')}
          onPress={discardEdit}
        />
      </Column>
    </Card>
  );
}
