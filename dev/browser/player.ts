import type { AudioSource, Player } from 'services/player';
import { recordings } from './recordings';

const POSITION_PERIOD_MS = 50;

async function addressOf({ kind, name }: AudioSource): Promise<string> {
  return kind === 'clip'
    ? `/raw/${name}.mp3`
    : URL.createObjectURL(await recordings.read(name));
}

export function createBrowserPlayer(): Player {
  let stopCurrent: (() => void) | undefined;
  return {
    stop: () => stopCurrent?.(),

    async play(
      source,
      { rate = 1, fromMs = 0, toMs = Infinity, onPosition } = {},
    ) {
      stopCurrent?.();
      const audio = new Audio();
      let timer: number | undefined;
      let stopped = false;
      try {
        return await new Promise((resolve, reject) => {
          stopCurrent = () => {
            stopped = true;
            resolve('stopped');
          };
          audio.onended = () => resolve('ended');
          timer = window.setInterval(() => {
            if (audio.paused) return;
            onPosition?.(audio.currentTime * 1000);
            if (audio.currentTime * 1000 >= toMs) resolve('ended');
          }, POSITION_PERIOD_MS);
          addressOf(source)
            .then(async src => {
              if (stopped) return;
              await Object.assign(audio, {
                src,
                currentTime: fromMs / 1000,
                playbackRate: rate,
              }).play();
            })
            .catch(reject);
        });
      } finally {
        clearInterval(timer);
        audio.pause();
        URL.revokeObjectURL(audio.src);
      }
    },
  };
}
