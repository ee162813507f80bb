/** Names the tones of a two-syllable word by the votes of the most similar human words. */
import { parseSyllable, toneOf } from 'core/pinyin/syllable';
import { contextsOf } from 'tools/voice/context';
import { interpolate, median } from 'tools/voice/numbers';
import { FINAL_START, STAGE_COUNT, stagesOf } from 'tools/voice/stages';
import { contourIn } from './pitchTrack';
import { knows, listenTo, type Recogniser } from './recogniser';
import type { Utterance } from './utterances';

const POINTS = 6;
const VOTERS = 9;
/** A neutral tone is short: halving a final's length counts as much as this many semitones. */
const LENGTH_WEIGHT = 8;
/** Semitones from the first tone. A final with no pitch at all is creak, at the bottom of the range. */
const CREAK = -11;

interface Melody {
  word: string;
  tones: string;
  features: number[];
}

const tonesOf = ({ spoken }: Utterance): string => spoken.map(toneOf).join('');

/** The stretches of a word's pitch track that its finals take. */
function finalTracks(recogniser: Recogniser, word: Utterance): number[][] {
  const spoken = knows(recogniser, word.spoken)
    ? word.spoken
    : word.spoken.map(syllable => syllable.replace(/r(?=\d)/, ''));
  const starts = listenTo(recogniser, word)(spoken).starts();
  let end = 0;
  return contextsOf(spoken.map(parseSyllable)).map(context => {
    end += stagesOf(context).length;
    return word.pitch.slice(
      starts[end - STAGE_COUNT + FINAL_START],
      starts[end],
    );
  });
}

/** The melodies of one speaker's two-syllable words, relative to that speaker's first tone. */
export function melodiesOf(
  recogniser: Recogniser,
  utterances: readonly Utterance[],
): Melody[] {
  const words = utterances.filter(({ spoken }) => spoken.length === 2);
  const contours = words.map(word =>
    finalTracks(recogniser, word).map(contourIn),
  );
  const top = median(
    words.flatMap((word, index) =>
      tonesOf(word).startsWith('1') ? (contours[index]?.[0] ?? []) : [],
    ),
  );
  const describe = (contour: number[]): number[] => [
    ...Array.from({ length: POINTS }, (_, point) =>
      Math.max(
        CREAK,
        interpolate(contour, ((point + 0.5) * contour.length) / POINTS - 0.5) -
          top,
      ),
    ),
    LENGTH_WEIGHT * Math.log2(1 + contour.length),
  ];
  return words.map((word, index) => ({
    word: word.spoken.join(' '),
    tones: tonesOf(word),
    features: (contours[index] ?? []).flatMap(describe),
  }));
}

function distance(first: Melody, second: Melody): number {
  let squares = 0;
  for (let index = 0; index < first.features.length; index++) {
    const gap = (first.features[index] ?? 0) - (second.features[index] ?? 0);
    squares += gap * gap;
  }
  return squares;
}

/** Recordings of the same word have no vote. */
export function heardTones(melody: Melody, human: readonly Melody[]): string {
  const gaps = human.map(other =>
    other.word === melody.word ? Infinity : distance(melody, other),
  );
  const reach = new Float64Array(gaps).sort()[VOTERS - 1] ?? Infinity;
  const votes = human
    .filter((_, index) => (gaps[index] ?? 0) <= reach)
    .map(({ tones }) => tones);
  const count = (tones: string): number =>
    votes.filter(vote => vote === tones).length;
  return votes.reduce(
    (best, tones) => (count(tones) > count(best) ? tones : best),
    '',
  );
}
