import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from 'components/Screen';
import { ScreenTitle } from 'components/ScreenTitle';
import { Tag } from 'components/Tag';
import { streak } from 'core/progress/streak';
import { todaySummary } from 'core/study/today';
import { useFormat } from 'hooks/useFormat';
import { useRule } from 'hooks/useRule';
import { DayCard } from './DayCard';
import { PlanNotices } from './PlanNotices';
import { UpcomingReviews } from './UpcomingReviews';
import { WeakSounds } from './WeakSounds';
import { WeekRibbon } from './WeekRibbon';

export function TodayScreen(): ReactElement | null {
  const { t } = useTranslation('today');
  const format = useFormat();
  const today = useRule(todaySummary);
  const streakDays = useRule(streak);
  if (!today) return null;
  return (
    <Screen edges="top">
      <ScreenTitle
        title={t('title')}
        subtitle={format.date(today.date, 'long')}
        aside={
          streakDays > 0 && (
            <Tag
              icon={Flame}
              tint="amber"
              label={t('streak', { count: streakDays })}
            />
          )
        }
      />
      <WeekRibbon today={today.date} />
      <DayCard today={today} />
      <PlanNotices today={today} />
      <WeakSounds />
      <UpcomingReviews />
    </Screen>
  );
}
