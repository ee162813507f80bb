import { hash } from 'node:crypto';
import { SPELLINGS } from 'core/pinyin/inventory';
import { FULL_TONES, NEUTRAL_TONE } from 'core/pinyin/sounds';
import { parseSyllable } from 'core/pinyin/syllable';
import { beep } from './beep';
import { encodeMp3 } from './mp3';
import { PAUSES, speakPassage } from './passage';
import { speakWord } from './speak';

const TONES = [...FULL_TONES, NEUTRAL_TONE];

export const fingerprint = (data: string | Buffer): string =>
  hash('sha256', data).slice(0, 16);

const oneForEach = (part: 'initial' | 'final'): Iterable<string> =>
  new Map(
    SPELLINGS.map(spelling => [parseSyllable(`${spelling}1`)[part], spelling]),
  ).values();

async function sampleVoice(): Promise<string> {
  const words = [
    ...[...oneForEach('initial')].map(spelling => [`${spelling}3`]),
    ...[...oneForEach('final')].map(spelling => [
      `${spelling}4`,
      `${spelling.replace(/r?$/, 'r')}2`,
    ]),
    ...TONES.flatMap(first => TONES.map(second => [`o${first}`, `a${second}`])),
  ];
  const passage = speakPassage([
    PAUSES.map(pause => ({ spoken: ['shuo1', 'de5', 'hao3'], pause })),
  ]);
  const sounds = [...words.map(speakWord), passage.samples, beep()];
  return fingerprint(Buffer.concat(await Promise.all(sounds.map(encodeMp3))));
}

let sampled: Promise<string> | undefined;

/** Changes when the voice's sound does: it is taken from every initial, final, tone pair and pause. */
export const voiceFingerprint = (): Promise<string> =>
  (sampled ??= sampleVoice());
