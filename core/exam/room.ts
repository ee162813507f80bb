import { filesOf } from './life';
import { MAX_FILES_PER_SECTION, SECTION_INDEXES, SECTIONS } from './sections';
import type { SectionIndex } from './types';
import type { Instant, Pause, Phase, Room, RoomEvent, Take } from './roomTypes';

const PREPARATION_MS = 10_000;

/** Time to find her place again after a pause. */
const RESUMPTION_MS = 3_000;

/** How long a paused section keeps what it has recorded. */
const HOLD_MS = 300_000;

/** A phone's recorder may leave no valid file of anything shorter. */
const SHORTEST_TAKE_MS = 1_000;

type PhaseNamed<Name extends Phase['name']> = Extract<Phase, { name: Name }>;

const isKept = (take: Take): boolean => take.ms >= SHORTEST_TAKE_MS;

const takesOf = (room: Room, section: SectionIndex): Take[] =>
  room.takes.filter(take => take.section === section);

/** Whether the section has something recorded, which a restart would lose. */
const isUnderWay = (room: Room): boolean =>
  takesOf(room, room.section).length > 0;

/** The section's time that no closed recording has used. */
const unusedMs = (room: Room): number =>
  takesOf(room, room.section).reduce(
    (left, take) => left - take.ms,
    SECTIONS[room.section].limitSec * 1000,
  );

const restarted = (room: Room): Room => ({
  ...room,
  takes: room.takes.filter(take => take.section !== room.section),
});

const paused = (room: Room, pause: Pause): Room => ({
  ...room,
  phase: { name: 'paused', pause },
});

const preparing = (room: Room, now: Instant): Room => ({
  ...room,
  phase: {
    name: 'preparing',
    endsAt: now.monotonic + (isUnderWay(room) ? RESUMPTION_MS : PREPARATION_MS),
  },
});

export const enterRoom = (now: Instant): Room => ({
  section: 1,
  topic: 0,
  takes: [],
  phase: { name: 'preparing', endsAt: now.monotonic + PREPARATION_MS },
});

export function timeLeftMs(room: Room, now: Instant): number {
  const runningMs =
    room.phase.name === 'recording' ? now.monotonic - room.phase.startedAt : 0;
  const closingMs = room.phase.name === 'closing' ? room.phase.take.ms : 0;
  return Math.max(0, unusedMs(room) - runningMs - closingMs);
}

export const canEndSection = ({ phase }: Room, now: Instant): boolean =>
  phase.name === 'recording' &&
  now.monotonic - phase.startedAt >= SHORTEST_TAKE_MS;

/**
 * How much longer a paused section is held: negative once it is too late, null if it has nothing to lose.
 * The monotonic clock stands still while a phone sleeps and the wall clock can be set back, so the longer absence counts.
 */
export function holdLeftMs(room: Room, now: Instant): number | null {
  if (room.phase.name !== 'paused' || !isUnderWay(room)) return null;
  const { wall, monotonic } = room.phase.pause;
  return (
    HOLD_MS -
    Math.max(now.wall - wall, now.monotonic - (monotonic ?? now.monotonic))
  );
}

/** Every file that the room has a use for, the open one included. */
export function filesIn({ takes, phase }: Room): string[] {
  const files = filesOf(takes);
  if (phase.name === 'recording') return [...files, phase.file];
  return phase.name === 'closing' ? [...files, phase.take.file] : files;
}

const pauseFor = (event: RoomEvent, now: Instant): Pause | null =>
  event.type === 'pause' ? { cause: event.cause, ...now } : null;

function whileOpening(
  room: Room,
  { pause }: PhaseNamed<'opening'>,
  event: RoomEvent,
  now: Instant,
): Room {
  if (event.type === 'recorderFailed')
    return paused(room, pause ?? { cause: 'microphone', ...now });
  if (event.type !== 'recorderOpened') return room;
  const { file } = event;
  const phase: Phase = pause
    ? {
        name: 'closing',
        take: { section: room.section, file, ms: 0 },
        endsSection: false,
        pause,
      }
    : { name: 'recording', file, startedAt: now.monotonic };
  return { ...room, phase };
}

function whileRecording(
  room: Room,
  { file }: PhaseNamed<'recording'>,
  event: RoomEvent,
  now: Instant,
): Room {
  const leftMs = timeLeftMs(room, now);
  const pause = pauseFor(event, now);
  const isEndedEarly = event.type === 'next' && canEndSection(room, now);
  if (leftMs > 0 && !pause && !isEndedEarly) return room;

  const take = { section: room.section, file, ms: unusedMs(room) - leftMs };
  const isLastFile =
    takesOf(room, room.section).length + 1 >= MAX_FILES_PER_SECTION;
  const endsSection = isEndedEarly || isLastFile || leftMs < SHORTEST_TAKE_MS;
  return { ...room, phase: { name: 'closing', take, endsSection, pause } };
}

function whileClosing(
  room: Room,
  phase: PhaseNamed<'closing'>,
  event: RoomEvent,
  now: Instant,
): Room {
  if (event.type !== 'recorderClosed' && event.type !== 'recorderFailed')
    return room;
  const { take, endsSection, pause } = phase;
  // Android fails to close a recording that has no sound yet, which loses nothing.
  if (event.type === 'recorderFailed' && isKept(take))
    return paused(restarted(room), { cause: 'recordingLost', ...now });

  const takes = isKept(take) ? [...room.takes, take] : room.takes;
  const section = endsSection
    ? SECTION_INDEXES.find(index => index > room.section)
    : room.section;
  if (!section) return { ...room, takes, phase: { name: 'finished' } };
  const next = { ...room, takes, section };
  return pause ? paused(next, pause) : preparing(next, now);
}

/** The room after an event. It is the same object when the event changes nothing. */
export function advance(room: Room, event: RoomEvent, now: Instant): Room {
  const { phase } = room;
  const pause = pauseFor(event, now);
  switch (phase.name) {
    case 'preparing':
      if (pause) return paused(room, pause);
      if (event.type === 'chooseTopic' && canChooseTopic(room))
        return { ...room, topic: event.topic };
      return event.type === 'tick' && now.monotonic >= phase.endsAt
        ? { ...room, phase: { name: 'opening', pause: null } }
        : room;
    case 'opening':
    case 'closing':
      if (pause)
        return phase.pause ? room : { ...room, phase: { ...phase, pause } };
      return phase.name === 'opening'
        ? whileOpening(room, phase, event, now)
        : whileClosing(room, phase, event, now);
    case 'recording':
      return whileRecording(room, phase, event, now);
    case 'paused':
      if (event.type !== 'resume') return room;
      return preparing(
        (holdLeftMs(room, now) ?? 0) < 0 ? restarted(room) : room,
        now,
      );
    case 'finished':
      return room;
  }
}

export const canChooseTopic = (room: Room): boolean =>
  room.section === 4 && room.phase.name === 'preparing' && !isUnderWay(room);

/** The room as a new launch finds it. The monotonic clock has started again, and a file left open is unreadable. */
export function afterRelaunch(room: Room, wall: number): Room {
  const { phase } = room;
  if (phase.name === 'paused')
    return paused(room, { ...phase.pause, monotonic: null });
  return phase.name === 'recording' ||
    (phase.name === 'closing' && isKept(phase.take))
    ? paused(restarted(room), { cause: 'recordingLost', wall, monotonic: null })
    : paused(room, { cause: 'away', wall, monotonic: null });
}
