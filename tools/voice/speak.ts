import { parseSyllable, type Syllable } from 'core/pinyin/syllable';
import { articulate } from './articulation';
import { contextsOf } from './context';
import { level } from './loudness';
import { CAREFUL, type Manner } from './manner';
import { CLOSURE, FINAL_START, INITIAL_START, STAGE_COUNT } from './stages';
import { ownPitch, ownSpectrum, recordedPitch } from './timbre';
import { timelineOf, type Step } from './timeline';
import { vocode, type Frame } from './vocoder';

const VOICED_INITIAL = /^[mnlr]?$/;
const SURELY_VOICED = 0.7;

/** Voicing follows the sounds. The network decides only at the two edges of a voiceless initial. */
function isVoiced(
  { context, moment: { position } }: Step,
  voicing: number,
): boolean {
  if (position < CLOSURE || position > STAGE_COUNT + 0.5) return false;
  if (position >= FINAL_START || VOICED_INITIAL.test(context.syllable.initial))
    return true;
  const atEdge = position < INITIAL_START || position > FINAL_START - 0.5;
  return atEdge && voicing > SURELY_VOICED;
}

/** Says syllables in one breath. Their tones are the spoken ones: no sandhi is applied here. */
export function speak(
  spoken: readonly Syllable[],
  manner: Manner,
): Float32Array {
  if (spoken.length === 0) return new Float32Array();
  const contexts = contextsOf(spoken.map(parseSyllable));
  const timeline = timelineOf(contexts, manner);
  const frames = contexts.flatMap(context => {
    const spectra = articulate(context);
    return timeline
      .filter(step => step.context === context)
      .map((step): Frame => {
        const { envelope, voicing } = spectra(
          step.moment,
          recordedPitch(step.semitones),
        );
        return {
          spectrum: ownSpectrum(envelope),
          hertz: ownPitch(step.semitones),
          voiced: isVoiced(step, voicing),
        };
      });
  });
  return level(vocode(frames));
}

/** A syllable or a word, at study pace. */
export const speakWord = (spoken: readonly Syllable[]): Float32Array =>
  speak(spoken, CAREFUL);
