import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { ErrorState } from '../../components/ErrorState';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { ListSkeleton } from '../../components/Skeleton';
import { getErrorMessage } from '../../i18n/errorMessages';
import { spacing } from '../../theme/dimensions';

interface Props {
  query: UseInfiniteQueryResult;
  alertCount: number;
}

/** The loading, empty and error states of the feed and of its next page. */
export function AlertFeedFooter({ query, alertCount }: Props): ReactElement {
  const { t } = useTranslation('alerts');

  function renderFeedEnd(): ReactNode {
    if (query.isFetchingNextPage) return <ListSkeleton rowCount={1} />;
    if (query.isFetchNextPageError) {
      const message = getErrorMessage(query.error);
      return <ErrorState message={message} onRetry={() => query.fetchNextPage()} />;
    }
    if (alertCount > 0) return null;
    return (
      <ListRow
        title={t('empty.title')}
        subtitle={t('empty.message')}
        leading={<IconTile icon="shield-check-outline" color="success" />}
      />
    );
  }

  return (
    <Container>
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {renderFeedEnd}
      </QueryContent>
    </Container>
  );
}

const Container = styled.View`
  padding-top: ${spacing.md}px;
`;
