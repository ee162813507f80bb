import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reminder } from 'services/reminders';

export function useReminderText(): Pick<Reminder, 'title' | 'body'> {
  const { t } = useTranslation('settings');
  return useMemo(
    () => ({
      title: t('reminder.notificationTitle'),
      body: t('reminder.notificationBody'),
    }),
    [t],
  );
}
