import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../i18n/errorMessages';
import { ErrorState } from './ErrorState';

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused'> & { refetch: () => unknown };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query` if it has any, otherwise its error, offline or loading state. */
export function QueryContent<Data>({ query, skeleton, children }: Props<Data>): ReactNode {
  const { t } = useTranslation('errors');
  if (query.data !== undefined) return children(query.data);
  if (!query.error && !query.isPaused) return skeleton;
  const message = query.isPaused ? t('notCached') : getErrorMessage(query.error);
  return <ErrorState message={message} onRetry={() => query.refetch()} />;
}
