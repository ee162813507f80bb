import type { Page } from '@playwright/test';

/** A list that grows by each sound which the page really starts to play. */
export async function playedSounds(page: Page) {
  const played: { name: string; rate: number; fromSec: number }[] = [];
  await page.exposeFunction('notePlayed', sound => played.push(sound));
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = async function () {
      await play.call(this);
      const name = /(\w+)\.mp3$/.exec(this.src)?.[1] ?? 'recording';
      window.notePlayed({
        name,
        rate: this.playbackRate,
        fromSec: this.currentTime,
      });
    };
  });
  return played;
}
