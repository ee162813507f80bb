import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { checkReach } from 'store/exam/lifecycle';
import { selectReach } from 'store/exam/selectors';
import type { Reach } from 'store/exam/serverSlice';
import { useAppDispatch, useAppSelector } from './useStore';

/** Whether an exam could be scored just now, checked each time the screen comes into view. */
export function useScoringReach(): Reach {
  const dispatch = useAppDispatch();
  useFocusEffect(useCallback(() => void dispatch(checkReach()), [dispatch]));
  return useAppSelector(selectReach);
}
