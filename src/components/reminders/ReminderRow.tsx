import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import type { Reminder, ReminderKind } from '../../api/schema';
import { describeReminder } from '../../reminders/describeReminder';
import { isReminderDone } from '../../reminders/reminderSchedule';
import { useCabinetLabels } from '../../reminders/useCabinetLabels';
import type { ColorName } from '../../theme/colors';
import { sizes } from '../../theme/dimensions';
import { joinDetails } from '../../utils/details';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Touchable } from '../layout';
import { ListRow } from '../ListRow';
import { Text } from '../Text';

const KIND_TILES: Record<ReminderKind, { icon: IconName; color: ColorName }> = {
  inspection: { icon: 'magnify-scan', color: 'primary' },
  scheduled: { icon: 'calendar-outline', color: 'wine' },
  daily: { icon: 'repeat', color: 'humidity' },
};

interface Props {
  reminder: Reminder;
  currentTime: number;
  onToggle: (reminder: Reminder) => void;
}

export function ReminderRow({ reminder, currentTime, onToggle }: Props): ReactElement {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const cabinet = useCabinetLabels().find(({ id }) => id === reminder.cabinetId);
  const { title, note, schedule, overdueLabel } = describeReminder(reminder, currentTime);
  const isDone = isReminderDone(reminder, currentTime);

  return (
    <ListRow
      testID="reminder-row"
      title={title}
      subtitle={
        <>
          {overdueLabel !== undefined && (
            <Text variant="detail" color="danger">
              {overdueLabel}
            </Text>
          )}
          {note !== undefined && (
            <Text variant="detail" numberOfLines={2}>
              {note}
            </Text>
          )}
          <Text variant="detail" color="textSecondary" numberOfLines={3}>
            {joinDetails(cabinet?.name, schedule)}
          </Text>
        </>
      }
      leading={<IconTile {...KIND_TILES[reminder.kind]} />}
      onPress={() => navigation.navigate('ReminderForm', { reminderId: reminder.id })}
      action={
        <Checkbox
          role="checkbox"
          aria-checked={isDone}
          aria-label={t('markDone', { title: reminder.title })}
          onPress={() => onToggle(reminder)}
        >
          <Icon
            name={isDone ? 'check-circle' : 'check-circle-outline'}
            color={isDone ? 'success' : 'primary'}
            size={30}
          />
        </Checkbox>
      }
    />
  );
}

const Checkbox = styled(Touchable)`
  width: ${sizes.touchTarget}px;
  height: ${sizes.touchTarget}px;
  align-items: center;
  justify-content: center;
`;
