import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from 'components/Card';
import { DayBars } from 'components/DayBars';
import { Row } from 'components/Stack';
import { StatTile } from 'components/StatTile';
import { CAP_SEC } from 'core/plan/costs';
import type { Context } from 'core/plan/learner';
import { recentActivity, type DayActivity } from 'core/progress/activity';
import { streak } from 'core/progress/streak';
import { useFormat } from 'hooks/useFormat';
import { useRule } from 'hooks/useRule';
import { shownMinutes } from 'utils/minutes';

const lastFortnight = (context: Context): DayActivity[] =>
  recentActivity(context, 14);

export function RecentMinutes(): ReactElement {
  const { t } = useTranslation('progress');
  const format = useFormat();
  const days = useRule(lastFortnight);
  const streakDays = useRule(streak);
  const totalOf = (count: (day: DayActivity) => number): number =>
    days.reduce((sum, day) => sum + count(day), 0);
  return (
    <Card title={t('recent.title')}>
      <DayBars
        color="chartNew"
        full={shownMinutes(CAP_SEC)}
        bars={days.map(({ date, doneSec }) => ({
          tick: String(dayjs(date).date()),
          spoken: t('recent.day', {
            date: format.date(date, 'short'),
            minutes: shownMinutes(doneSec),
          }),
          value: shownMinutes(doneSec),
        }))}
      />
      <Row wrap gap="s" align="stretch">
        <StatTile tint="amber" label={t('recent.streak')} value={streakDays} />
        <StatTile
          tint="blue"
          label={t('recent.minutes')}
          value={totalOf(day => shownMinutes(day.doneSec))}
        />
        <StatTile
          tint="green"
          label={t('recent.cards')}
          value={totalOf(day => day.ratingCount)}
        />
      </Row>
    </Card>
  );
}
