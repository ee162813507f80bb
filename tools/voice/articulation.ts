/** Corrects the network where the recordings are few, or less distinct than a model should be. */
import type { Final, Initial } from 'core/pinyin/sounds';
import type { SyllableParts } from 'core/pinyin/syllable';
import type { Context } from './context';
import { spectraOf, timingOf, type Spectra } from './model';
import { clamp, mix } from './numbers';
import { spliceFor, type Donor, type Splice } from './splices';
import { FINAL_START, INITIAL_START } from './stages';
import type { Moment } from './timing';

/** The share of a final over which one donor fades into the next. */
const CROSSFADE = 0.3;

const TWIN_INITIALS: Partial<Record<Initial, readonly Initial[]>> = {
  n: ['l'],
  l: ['n', 'r'],
};
const TWIN_FINALS: Partial<Record<Final, Final>> = {
  in: 'ing',
  ing: 'in',
  an: 'ang',
  ang: 'an',
  uan: 'uang',
  uang: 'uan',
  e: 'uo',
};
/** A sound is moved away from its twin by this share of the distance between them. */
const EMPHASIS = 0.3;

/** The tongue passes through a brief schwa on its way back for -ing. */
const ING_GLIDE = { centre: 0.5, reach: 0.3, depth: 0.4 };

const R_SOFTENING = 0.2;

const changed = (context: Context, parts: Partial<SyllableParts>): Context => ({
  ...context,
  syllable: { ...context.syllable, ...parts },
});

/** A negative share moves away from the second sound. */
function blend(
  first: Spectra,
  second: Spectra,
  shareAt: (moment: Moment) => number,
): Spectra {
  return (moment, hertz) => {
    const share = shareAt(moment);
    if (share === 0) return first(moment, hertz);
    if (share === 1) return second(moment, hertz);
    const { envelope, voicing } = first(moment, hertz);
    const other = second(moment, hertz).envelope;
    return {
      envelope: envelope.map((level, band) =>
        mix(level, other[band] ?? 0, share),
      ),
      voicing,
    };
  };
}

/** Plays a donor's stretch between two points of the final, and holds its ends outside them. */
function borrow(
  context: Context,
  { stretch, ...parts }: Donor,
  start: number,
  end: number,
): Spectra {
  const donor = changed(context, parts);
  const spectra = spectraOf(donor);
  const timing = timingOf(donor);
  return (moment, hertz) => {
    if (moment.progress < 0 || moment.progress > 1)
      return spectra(moment, hertz);
    const share = clamp((moment.progress - start) / (end - start), 0, 1);
    return spectra(timing.inFinal(mix(...stretch, share)), hertz);
  };
}

function splice(
  context: Context,
  { head, tail, join, residue = 0 }: Splice,
): Spectra {
  const fadeStart = join - CROSSFADE / 2;
  return blend(
    borrow(context, head, 0, fadeStart + CROSSFADE),
    borrow(context, tail, fadeStart, 1),
    ({ progress }) =>
      (1 - residue) * clamp((progress - fadeStart) / CROSSFADE, 0, 1),
  );
}

function emphasise(context: Context): Spectra {
  const { initial, final } = context.syllable;
  const saidWith = (parts: Partial<SyllableParts>): Spectra =>
    spectraOf(changed(context, parts));
  const twinFinal = TWIN_FINALS[final];
  let spectra = spectraOf(context);
  for (const twinInitial of TWIN_INITIALS[initial] ?? [])
    spectra = blend(
      spectra,
      saidWith({ initial: twinInitial }),
      ({ progress }) => -EMPHASIS * clamp(1 - progress / CROSSFADE, 0, 1),
    );
  if (twinFinal)
    spectra = blend(
      spectra,
      saidWith({ final: twinFinal }),
      ({ progress }) => -EMPHASIS * clamp(progress / CROSSFADE, 0, 1),
    );
  if (final !== 'ing') return spectra;
  const { centre, reach, depth } = ING_GLIDE;
  return blend(
    spectra,
    saidWith({ final: 'eng' }),
    ({ progress }) =>
      depth * Math.max(0, 1 - Math.abs(progress - centre) / reach),
  );
}

/** The speaker's r is nearly a voiced sh. The vowel of ri has the same tongue shape without the friction. */
function softenR(spectra: Spectra, context: Context): Spectra {
  const ri = changed(context, { final: '-izh', erhua: false });
  const [vowel, middle] = [spectraOf(ri), timingOf(ri).inFinal(0.5)];
  return blend(
    spectra,
    (_, hertz) => vowel(middle, hertz),
    ({ position }) =>
      R_SOFTENING *
      clamp(
        Math.min(position - INITIAL_START, FINAL_START + 1 - position),
        0,
        1,
      ),
  );
}

export function articulate(context: Context): Spectra {
  const recipe = spliceFor(context.syllable);
  const spectra = recipe ? splice(context, recipe) : emphasise(context);
  return context.syllable.initial === 'r' ? softenR(spectra, context) : spectra;
}
