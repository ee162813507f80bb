import { useEffect, type ReactElement } from 'react';
import { useAppSelector } from 'hooks/useStore';
import type { ScreenProps } from 'navigation/types';
import { selectScore, selectUnscoredExam } from 'store/exam/selectors';
import { ScoredView } from './ScoredView';
import { UnscoredView } from './UnscoredView';

export function ResultScreen({
  route,
  navigation,
}: ScreenProps<'Result'>): ReactElement | null {
  const { examId } = route.params;
  const score = useAppSelector(state => selectScore(state, examId));
  const unscored = useAppSelector(state => selectUnscoredExam(state, examId));
  const isDiscarded = !score && !unscored;
  const leave = (): void => navigation.goBack();

  useEffect(() => {
    if (isDiscarded) navigation.goBack();
  }, [isDiscarded, navigation]);

  if (score) return <ScoredView score={score} onLeave={leave} />;
  return unscored ? <UnscoredView exam={unscored} onLeave={leave} /> : null;
}
