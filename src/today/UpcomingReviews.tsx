import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from 'components/Card';
import { DayBars } from 'components/DayBars';
import { Text } from 'components/Text';
import type { Context } from 'core/plan/learner';
import { upcomingReviews, type DueDay } from 'core/progress/upcoming';
import { useFormat } from 'hooks/useFormat';
import { useRule } from 'hooks/useRule';

const nextWeek = (context: Context): DueDay[] => upcomingReviews(context, 7);

export function UpcomingReviews(): ReactElement {
  const { t } = useTranslation('today');
  const format = useFormat();
  const days = useRule(nextWeek);
  return (
    <Card title={t('upcoming.title')} gap="s">
      {days.some(({ count }) => count > 0) ? (
        <DayBars
          color="chartReview"
          bars={days.map(({ date, count }) => ({
            tick: format.date(date, 'weekday'),
            spoken: t('upcoming.day', {
              date: format.date(date, 'long'),
              count,
            }),
            value: count,
          }))}
        />
      ) : (
        <Text variant="note" color="muted">
          {t('upcoming.none')}
        </Text>
      )}
    </Card>
  );
}
