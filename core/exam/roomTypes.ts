import type { SectionIndex } from './types';

/** One moment by both clocks, in ms. */
export interface Instant {
  wall: number;
  monotonic: number;
}

/** A closed recording. A section that was paused has several. */
export interface Take {
  section: SectionIndex;
  file: string;
  ms: number;
}

export const PAUSE_CAUSES = [
  'asked',
  'away',
  'microphone',
  'recordingLost',
] as const;

export type PauseCause = (typeof PAUSE_CAUSES)[number];

export interface Pause {
  cause: PauseCause;
  wall: number;
  /** Null when it began before this launch. */
  monotonic: number | null;
}

/**
 * A section runs preparing → opening → recording → closing. Times are monotonic.
 * Opening (the beep, then the recorder starting) and closing wait for the recorder, and so does a pause that comes meanwhile.
 */
export type Phase =
  | { name: 'preparing'; endsAt: number }
  | { name: 'opening'; pause: Pause | null }
  | { name: 'recording'; file: string; startedAt: number }
  | { name: 'closing'; take: Take; endsSection: boolean; pause: Pause | null }
  | { name: 'paused'; pause: Pause }
  | { name: 'finished' };

export type TopicChoice = 0 | 1;

export interface Room {
  section: SectionIndex;
  topic: TopicChoice;
  takes: Take[];
  phase: Phase;
}

export type RoomEvent =
  | { type: 'tick' | 'next' | 'resume' | 'recorderClosed' | 'recorderFailed' }
  | { type: 'recorderOpened'; file: string }
  | { type: 'pause'; cause: PauseCause }
  | { type: 'chooseTopic'; topic: TopicChoice };
