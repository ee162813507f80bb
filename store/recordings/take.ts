import { v4 as uuid } from 'uuid';
import { MINUTE_MS, SECOND_MS } from 'core/calendar/day';
import type { AppThunk } from 'store/types';
import { keepAttempt } from './thunks';

/** Longer than the slowest reading of a passage, so that only a forgotten recording is cut off. */
const LONGEST_TAKE_MS = 6 * MINUTE_MS;

/** Records until the signal or an interruption, and keeps the take as an attempt. */
export const recordAttempt =
  (itemId: string, signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { clock, player, recorder }) => {
    if (signal.aborted) return;
    let end = (): void => undefined;
    const ended = new Promise<void>(resolve => (end = resolve));
    signal.addEventListener('abort', end);
    player.stop();
    const fileName = await recorder.start(uuid(), {
      onLevel: () => undefined,
      onInterrupted: end,
    });
    const startedAt = clock.monotonic();
    const limit = setTimeout(end, LONGEST_TAKE_MS);
    await ended;
    clearTimeout(limit);
    const durationSec = (clock.monotonic() - startedAt) / SECOND_MS;
    await recorder.stop();
    await dispatch(keepAttempt({ itemId, fileName, durationSec }));
  };
