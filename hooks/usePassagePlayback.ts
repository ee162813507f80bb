import { useCallback, useState } from 'react';
import type { PassageAudio } from 'core/bank/types';
import { useModelTrack } from './useModelTrack';
import { usePlayback, type Playback } from './usePlayback';

export interface PassagePlayback {
  status: Playback['status'];
  positionMs: number;
  toggle: () => void;
  playFrom: (positionMs: number) => void;
}

/** The last reported position falls this much short of the end at most. */
const END_MARGIN_MS = 1000;

export function usePassagePlayback({
  clip,
  durationMs,
}: PassageAudio): PassagePlayback {
  const { status, play, stop } = usePlayback();
  const track = useModelTrack(clip);
  const [positionMs, setPositionMs] = useState(0);

  const playFrom = useCallback(
    (fromMs: number) => {
      setPositionMs(fromMs);
      play([
        {
          ...track,
          fromMs,
          onPosition: atMs => setPositionMs(Math.max(fromMs, atMs)),
        },
      ]);
    },
    [play, track],
  );

  const resumeAtMs = positionMs > durationMs - END_MARGIN_MS ? 0 : positionMs;
  return {
    status,
    positionMs,
    playFrom,
    toggle: () => (status === 'playing' ? stop() : playFrom(resumeAtMs)),
  };
}
