import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { IconTile } from '../components/IconTile';
import { Screen } from '../components/Screen';
import type { ScreenProps } from '../navigation/types';
import { useQueuedEdits } from '../sync/CollectionProvider';
import { RejectedEditCard } from './rejectedEdits/RejectedEditCard';

export function RejectedEditsScreen({ navigation }: ScreenProps<'RejectedEdits'>): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const rejectedEdits = useQueuedEdits('error');
  return (
    <Screen title={t('rejectedTitle')}>
      {rejectedEdits.map((queuedEdit) => (
        <RejectedEditCard key={queuedEdit.sequence} queuedEdit={queuedEdit} />
      ))}
      {rejectedEdits.length === 0 && (
        <EmptyState
          illustration={<IconTile icon="cloud-check-outline" color="success" size={56} />}
          message={t('nothingRejected')}
        >
          <Button variant="tonal" label={t('common:done')} onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
