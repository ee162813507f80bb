import { v4 as uuid } from 'uuid';
import { judgeSound, type SoundVerdict } from 'core/exam/soundCheck';
import type { RecordingListener } from 'services/recorder';
import { fileOpened, filesTrashed } from 'store/recordings/slice';
import type { AppThunk } from 'store/types';

interface SoundCheck {
  verdict: SoundVerdict;
  /** It can be played until the trash is next emptied. */
  file: string;
}

/** Records until the levels give a verdict. Null if it is aborted or interrupted; rejects if the recorder fails. */
export const checkSound =
  (
    onLevel: RecordingListener['onLevel'],
    signal: AbortSignal,
  ): AppThunk<Promise<SoundCheck | null>> =>
  async (dispatch, _getState, { recorder }) => {
    const levels: number[] = [];
    let conclude: (verdict: SoundVerdict | null) => void;
    const conclusion = new Promise<SoundVerdict | null>(
      resolve => (conclude = resolve),
    );
    signal.addEventListener('abort', () => conclude(null));

    const file = await recorder.start(uuid(), {
      onInterrupted: () => conclude(null),
      onLevel: level => {
        onLevel(level);
        levels.push(level);
        const verdict = judgeSound(levels);
        if (verdict) conclude(verdict);
      },
    });
    dispatch(fileOpened(file));
    const verdict = await conclusion;
    dispatch(filesTrashed([file]));
    await recorder.stop();
    return verdict && { verdict, file };
  };
