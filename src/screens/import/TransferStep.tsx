import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';

/** The rest of the bar stands for the server's work, which reports no progress. */
const UPLOAD_SHARE = 0.8;

interface Props {
  phase: 'reading' | 'importing';
  fileName: string;
  uploadProgress: number;
}

export function TransferStep({ phase, fileName, uploadProgress }: Props): ReactElement {
  const { t } = useTranslation('imports');
  const title = t(`progress.${phase}`);
  return (
    <Screen title={t('title')}>
      <EmptyState illustration={<ActivityIndicator size={40} />} title={title} message={fileName}>
        <ProgressBar label={title} progress={uploadProgress * UPLOAD_SHARE} />
      </EmptyState>
      {phase === 'reading' && <ListSkeleton />}
    </Screen>
  );
}
