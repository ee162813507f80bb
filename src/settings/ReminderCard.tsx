import dayjs from 'dayjs';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from 'components/Card';
import { Notice } from 'components/Notice';
import { PickerRow } from 'components/PickerRow';
import { SwitchRow } from 'components/SwitchRow';
import { todayOf } from 'core/plan/learner';
import { useReminderText } from 'hooks/useReminderText';
import { useRule } from 'hooks/useRule';
import { useServices } from 'hooks/useServices';
import { useAppDispatch, useAppSelector } from 'hooks/useStore';
import { setReminder } from 'store/settings/reminder';
import { selectSettings } from 'store/settings/slice';

const USUAL_TIME = '20:00';

export function ReminderCard(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const text = useReminderText();
  const today = useRule(todayOf);
  const { reminderTime, reminderProblem } = useAppSelector(selectSettings);
  const remindAt = (time: string | null): void =>
    void dispatch(setReminder(time, text));
  return (
    <Card>
      <SwitchRow
        icon={Bell}
        tint="green"
        title={t('reminder.title')}
        value={reminderTime !== null}
        onChange={on => remindAt(on ? USUAL_TIME : null)}
      />
      {reminderTime !== null && (
        <PickerRow
          icon={Clock}
          tint="green"
          title={t('reminder.time')}
          detail={t('reminder.dailyAt', { time: reminderTime })}
          picker={{
            mode: 'time',
            value: dayjs(`${today} ${reminderTime}`).toDate(),
            onPick: time => remindAt(dayjs(time).format('HH:mm')),
          }}
        />
      )}
      {reminderProblem === 'denied' && (
        <Notice
          kind="warning"
          message={t('reminder.denied')}
          actions={[
            {
              label: t('common:openSettings'),
              onPress: () => device.openSettings(),
            },
          ]}
        />
      )}
      {reminderProblem === 'failed' && (
        <Notice kind="error" message={t('reminder.failed')} />
      )}
    </Card>
  );
}
