/** Measures the shipped clips beside the source speaker's recordings. docs/voice.md gives the method. */
import path from 'node:path';
import { parseArgs } from 'node:util';
import { clipName } from 'core/bank/clips';
import { CONTRASTS } from 'core/pinyin/contrasts';
import { toneOf } from 'core/pinyin/syllable';
import { runCommand } from 'tools/shared/command';
import { typedPath } from 'tools/shared/paths';
import { AUDIO_FOLDER, clipPath, clipsIn } from './audioFolder';
import { readCorpus, type Recording } from './corpus';
import { contrastTrials, identify } from './measure/contrastTrials';
import { trainRecogniser } from './measure/recogniser';
import { heardTones, melodiesOf } from './measure/tonePairs';
import { toneShape } from './measure/toneShape';
import { readUtterances, type Utterance } from './measure/utterances';
import { TONED_SYLLABLES } from './tonedSyllables';

const USAGE =
  'Usage: npm run voice:report -- SOURCE_LIST SOURCE_FOLDER OTHERS_LIST';
const TONAL = /^(tone|sandhi|neutral)/;
const RARE = /^(o|yo|er|ei|eng|weng)\d$/;

const TONED = new Set(TONED_SYLLABLES);
const nameOf = ({ spoken }: Utterance): string => clipName(spoken);
const isLone = (utterance: Utterance): boolean => TONED.has(nameOf(utterance));

const shippedRecordings = (): Recording[] =>
  clipsIn(AUDIO_FOLDER)
    .filter(name => /^[a-z]+\d/.test(name))
    .map(name => ({
      file: clipPath(name, ''),
      speaker: 'voice',
      spoken: name.split('_'),
      span: undefined,
    }));

/** Those of one speaker's utterances that another has said too. */
function sharedWith(mine: Utterance[], theirs: Utterance[]): Utterance[] {
  const names = new Set(theirs.map(nameOf));
  return mine.filter(utterance => names.has(nameOf(utterance)));
}

function printRow(name: string, ...columns: boolean[][]): void {
  const cells = columns.map(trials =>
    trials.length === 0
      ? '–'
      : `${((100 * trials.filter(Boolean).length) / trials.length).toFixed(1)}% of ${trials.length}`,
  );
  console.log(`| ${[name, ...cells].join(' | ')} |`);
}

runCommand(async () => {
  const [sourceList, sourceFolder, othersList] = parseArgs({
    allowPositionals: true,
  }).positionals.map(typedPath);
  if (!sourceList || !sourceFolder || !othersList) throw new Error(USAGE);
  const recordings = readCorpus(sourceList);
  const sourceSpeakers = new Set(recordings.map(({ speaker }) => speaker));
  const others = readCorpus(othersList).filter(
    ({ speaker, spoken }) => !sourceSpeakers.has(speaker) && spoken.length <= 2,
  );

  const recogniser = trainRecogniser(
    await readUtterances(path.dirname(othersList), others),
  );
  const human = await readUtterances(sourceFolder, recordings);
  const voice = await readUtterances(AUDIO_FOLDER, shippedRecordings());
  const groups = [sharedWith(human, voice), sharedWith(voice, human), voice];
  const compare = (
    name: string,
    trialsOf: (group: Utterance[]) => boolean[],
  ): void => printRow(name, ...groups.map(trialsOf));

  console.log(
    '| Right | Speaker, shared texts | Voice, shared texts | Voice, all clips |',
  );
  console.log('| --- | --- | --- | --- |');
  compare('Tone shape', group =>
    group
      .filter(isLone)
      .map(lone => toneShape(lone.pitch) === toneOf(nameOf(lone))),
  );
  const voters = melodiesOf(recogniser, human);
  compare('Tone pair', group =>
    melodiesOf(recogniser, group).map(
      melody => heardTones(melody, voters) === melody.tones,
    ),
  );
  for (const contrast of CONTRASTS.filter(name => !TONAL.test(name)))
    compare(contrast, group => contrastTrials(recogniser, group, contrast));
  const isIdentified = (lone: Utterance): boolean =>
    identify(recogniser, lone) === nameOf(lone);
  compare('Syllable among all', group =>
    group.filter(isLone).map(isIdentified),
  );
  compare('o, yo, er, ei, eng, weng among all', group =>
    group.filter(lone => RARE.test(nameOf(lone))).map(isIdentified),
  );
});
