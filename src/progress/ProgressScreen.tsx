import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from 'components/Screen';
import { ScreenTitle } from 'components/ScreenTitle';
import { Mastery } from './Mastery';
import { RecentMinutes } from './RecentMinutes';
import { ScoreTrend } from './ScoreTrend';
import { WeakSoundTrends } from './WeakSoundTrends';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation('progress');
  return (
    <Screen edges="top">
      <ScreenTitle title={t('title')} />
      <RecentMinutes />
      <Mastery />
      <WeakSoundTrends />
      <ScoreTrend />
    </Screen>
  );
}
