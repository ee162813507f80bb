import { useMemo } from 'react';
import type { Clip } from 'core/bank/types';
import { selectSettings } from 'store/settings/slice';
import type { Track } from './usePlayback';
import { useAppSelector } from './useStore';

/** A clip of model audio, at the speed chosen in Settings. */
export function useModelTrack({ name }: Clip): Track {
  const rate = useAppSelector(state => selectSettings(state).playbackRate);
  return useMemo(() => ({ kind: 'clip', name, rate }), [name, rate]);
}
