import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { alertFeedQuery, useMarkAlertsRead } from '../alerts/alertQueries';
import type { DeviceAlert } from '../api/schema';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { IconTile } from '../components/IconTile';
import { LinkButton } from '../components/LinkButton';
import { OfflineBanner } from '../components/OfflineBanner';
import { QueryContent } from '../components/QueryContent';
import { NotificationBanner } from '../components/reminders/NotificationBanner';
import { ReminderRow } from '../components/reminders/ReminderRow';
import { ScreenFrame } from '../components/Screen';
import { ScreenList } from '../components/ScreenList';
import { SectionHeader } from '../components/SectionHeader';
import { ListSkeleton } from '../components/Skeleton';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useRefetchActiveQueries } from '../hooks/useRefetchActiveQueries';
import { getErrorMessage } from '../i18n/errorMessages';
import { useUnreadAlertCount } from '../notifications/useUnreadAlertCount';
import {
  createAlertRows,
  createReminderRows,
  type ReminderListRow,
} from '../reminders/reminderListRows';
import { useReminders } from '../reminders/reminderQueries';
import type { ReminderGroup } from '../reminders/reminderSchedule';
import { useToggleReminder } from '../reminders/useToggleReminder';
import { showSnackbar } from '../store/feedbackStore';
import { AlertFeedFooter } from './reminders/AlertFeedFooter';
import { AlertRow } from './reminders/AlertRow';
import { UnreadAlertBanner } from './reminders/UnreadAlertBanner';

const CLOCK_INTERVAL_MS = 30_000;
/** After more rows than this, the feed starts below the first screen. */
const MAX_ROW_COUNT_ABOVE_FEED = 5;

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation(['reminders', 'alerts']);
  const navigation = useNavigation();
  const remindersQuery = useReminders();
  const feedQuery = useInfiniteQuery(alertFeedQuery);
  const unreadCount = useUnreadAlertCount();
  const refetchActiveQueries = useRefetchActiveQueries();
  const toggleReminder = useToggleReminder();
  const { mutate: markAlertsRead } = useMarkAlertsRead();
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
  const [expandedGroups, setExpandedGroups] = useState<Partial<Record<ReminderGroup, boolean>>>({});

  const alerts = feedQuery.data?.pages.flat() ?? [];
  // One error message is enough when both queries have failed.
  const showsFeed = Boolean(feedQuery.data ?? remindersQuery.data) || remindersQuery.isLoading;
  const reminderRows = createReminderRows(remindersQuery.data ?? [], expandedGroups, currentTime);
  const rows = showsFeed ? [...reminderRows, ...createAlertRows(alerts)] : reminderRows;
  const addAction = { label: t('add'), onPress: () => navigation.navigate('ReminderForm') };

  function openAlert({ id, cabinetId, read }: DeviceAlert): void {
    if (!read) markAlertsRead({ alertId: id });
    navigation.navigate('CabinetDetail', { cabinetId });
  }

  function markAllRead(): void {
    const onError = (error: Error): void => showSnackbar(getErrorMessage(error));
    markAlertsRead({ throughSequence: alerts[0]?.sequence ?? 0 }, { onError });
  }

  function loadNextPage(): void {
    if (feedQuery.hasNextPage && !feedQuery.isFetching && !feedQuery.isFetchNextPageError) {
      void feedQuery.fetchNextPage();
    }
  }

  function renderRow({ item: row }: { item: ReminderListRow }): ReactElement {
    switch (row.type) {
      case 'groupHeader': {
        const isExpanded = expandedGroups[row.group];
        const action = row.isCollapsible && (
          <LinkButton
            label={isExpanded ? t('showLess') : t('showAll', { total: row.reminderCount })}
            onPress={() => setExpandedGroups({ ...expandedGroups, [row.group]: !isExpanded })}
          />
        );
        return <SectionHeader isMinor title={t(`groups.${row.group}`)} action={action} />;
      }
      case 'reminder':
        return (
          <ReminderRow
            reminder={row.reminder}
            currentTime={currentTime}
            onToggle={toggleReminder}
          />
        );
      case 'alertHeader': {
        const action = unreadCount > 0 && alerts.length > 0 && (
          <LinkButton label={t('alerts:markAllRead')} onPress={markAllRead} />
        );
        return <SectionHeader isMinor title={t('alertsTitle')} action={action} />;
      }
      case 'alert':
        return <AlertRow alert={row.alert} currentTime={currentTime} onPress={openAlert} />;
    }
  }

  return (
    <ScreenFrame
      isTab
      title={t('title')}
      actions={<IconButton icon="plus" color="primary" {...addAction} />}
    >
      <ScreenList
        isInTab
        rows={rows}
        renderItem={renderRow}
        getItemType={(row) => row.type}
        onRefresh={refetchActiveQueries}
        onEndReached={loadNextPage}
        footer={
          showsFeed ? <AlertFeedFooter query={feedQuery} alertCount={alerts.length} /> : undefined
        }
        header={
          <>
            <OfflineBanner />
            <NotificationBanner showsDenial />
            {reminderRows.length > MAX_ROW_COUNT_ABOVE_FEED && (
              <UnreadAlertBanner alerts={alerts} onOpen={openAlert} />
            )}
            <QueryContent
              query={{ ...remindersQuery, refetch: refetchActiveQueries }}
              skeleton={<ListSkeleton />}
            >
              {(reminders) =>
                reminders.length === 0 && (
                  <EmptyState
                    illustration={<IconTile icon="bell-outline" size={56} />}
                    message={t('empty')}
                  >
                    <Button {...addAction} />
                  </EmptyState>
                )
              }
            </QueryContent>
          </>
        }
      />
    </ScreenFrame>
  );
}
