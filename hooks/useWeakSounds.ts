import type { Context } from 'core/plan/learner';
import { weakSounds, type WeakSound } from 'core/progress/weakSounds';
import { useRule } from './useRule';

const foundSoFar = ({ learner }: Context): WeakSound[] =>
  weakSounds(learner.contrasts);

export const useWeakSounds = (): WeakSound[] => useRule(foundSoFar);
