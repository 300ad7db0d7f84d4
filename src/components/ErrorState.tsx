import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconTile } from './IconTile';

export function ErrorState(props: { message: string; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<IconTile icon="cloud-alert-outline" color="danger" size={56} />}
      message={props.message}
    >
      <Button variant="tonal" label={t('retry')} onPress={props.onRetry} />
    </EmptyState>
  );
}
