/** Prints a list of recordings as the labels that fit_voice.py fits to, so that Python needs no phonology. */
import { parseArgs } from 'node:util';
import { parseSyllable } from 'core/pinyin/syllable';
import { runCommand } from 'tools/shared/command';
import { typedPath } from 'tools/shared/paths';
import { contextFeatures, contextsOf } from 'tools/voice/context';
import { readCorpus } from 'tools/voice/corpus';
import { rimeOf } from 'tools/voice/rime';
import { soundNames } from 'tools/voice/soundNames';
import { stagesOf } from 'tools/voice/stages';

runCommand(() => {
  const [list] = parseArgs({ allowPositionals: true }).positionals;
  if (!list) throw new Error('Usage: tsx tools/voice/fit/labels.ts LIST.tsv');
  const labels = readCorpus(typedPath(list)).map(({ file, spoken }) => ({
    file,
    syllables: contextsOf(spoken.map(parseSyllable)).map(context => ({
      features: contextFeatures(context),
      stages: stagesOf(context),
      sounds: soundNames(context),
      rhotic: rimeOf(context.syllable).rhotic,
    })),
  }));
  console.log(JSON.stringify(labels));
});
