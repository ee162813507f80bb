import { v4 as uuid } from 'uuid';
import { MINUTE_MS, SECOND_MS } from 'core/calendar/day';
import type { Recorder } from 'services/recorder';
import type { AppThunk } from 'store/types';
import { fileOpened } from './slice';
import { keepAttempt } from './thunks';

/** Longer than the slowest reading of a passage, so that only a forgotten recording is cut off. */
const LONGEST_TAKE_MS = 6 * MINUTE_MS;

const latestTakes = new WeakMap<
  Recorder,
  { end: () => void; kept: Promise<void> }
>();

/** Ends the take that is running, if any, and resolves once the microphone is free. */
export const endTake =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { recorder }) => {
    const take = latestTakes.get(recorder);
    take?.end();
    // Whoever began the take hears of its failure.
    await take?.kept.catch(() => undefined);
  };

/** Records until `endTake` or an interruption, and keeps the take as an attempt. */
export const recordAttempt =
  (itemId: string): AppThunk<Promise<void>> =>
  (dispatch, _getState, { clock, player, recorder }) => {
    const previous = dispatch(endTake());
    let end = (): void => undefined;
    const ended = new Promise<void>(resolve => (end = resolve));

    async function record(): Promise<void> {
      await previous;
      player.stop();
      const fileName = await recorder.start(uuid(), {
        onLevel: () => undefined,
        onInterrupted: end,
      });
      dispatch(fileOpened(fileName));
      const startedAt = clock.monotonic();
      const limit = setTimeout(end, LONGEST_TAKE_MS);
      await ended;
      clearTimeout(limit);
      const durationSec = (clock.monotonic() - startedAt) / SECOND_MS;
      await recorder.stop();
      await dispatch(keepAttempt({ itemId, fileName, durationSec }));
    }

    const kept = record();
    latestTakes.set(recorder, { end, kept });
    return kept;
  };
