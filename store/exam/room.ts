import { v4 as uuid } from 'uuid';
import { advance, afterRelaunch } from 'core/exam/room';
import type { Instant, RoomEvent } from 'core/exam/roomTypes';
import type { Clock } from 'services/clock';
import type { AudioSource } from 'services/player';
import type { RecordingListener } from 'services/recorder';
import type { AppThunk } from 'store/types';
import { withCleanUp } from './files';
import { selectRoom } from './selectors';
import { sendNow } from './sending';
import { roomChanged } from './slice';

const BEEP: AudioSource = { kind: 'clip', name: 'beep' };

type OnLevel = RecordingListener['onLevel'];

export const instantOf = (clock: Clock): Instant => ({
  wall: clock.now(),
  monotonic: clock.monotonic(),
});

/** Pauses an exam that the last launch left in the room. */
export const recoverRoom =
  (): AppThunk =>
  (dispatch, getState, { clock }) => {
    const room = selectRoom(getState());
    if (room)
      dispatch(withCleanUp(roomChanged(afterRelaunch(room, clock.now()))));
  };

/** The beep ends before the recorder starts, since playing would take the microphone from it on iOS. */
const openTake =
  (onLevel: OnLevel): AppThunk<Promise<RoomEvent>> =>
  async (dispatch, getState, { player, recorder }) => {
    // The screen shows the start too, so an exam goes on without its beep.
    await player.play(BEEP, { rate: 1 }).catch(() => null);
    const phase = selectRoom(getState())?.phase;
    if (phase?.name !== 'opening' || phase.pause)
      return { type: 'recorderFailed' };
    const onInterrupted = (): void =>
      dispatch(tellRoom({ type: 'pause', cause: 'away' }));
    return {
      type: 'recorderOpened',
      file: await recorder.start(uuid(), { onLevel, onInterrupted }),
    };
  };

/** Passes an event to the room, and opens or closes the recorder as the room then asks. A tick may open it, so ticks bring the level meter. */
export const tellRoom =
  (event: RoomEvent, onLevel: OnLevel = () => undefined): AppThunk =>
  (dispatch, getState, { clock, player, recorder }) => {
    const before = selectRoom(getState());
    const room = before && advance(before, event, instantOf(clock));
    if (!room || room === before) return;
    dispatch(withCleanUp(roomChanged(room)));

    const report = (work: Promise<RoomEvent>): void =>
      void work
        .catch((): RoomEvent => ({ type: 'recorderFailed' }))
        .then(outcome => dispatch(tellRoom(outcome)));
    const { name } = room.phase;
    if (name === before.phase.name) {
      if (name === 'opening') player.stop();
    } else if (name === 'opening') report(dispatch(openTake(onLevel)));
    else if (name === 'closing')
      report(recorder.stop().then(() => ({ type: 'recorderClosed' })));
    else if (name === 'finished') void dispatch(sendNow());
  };
