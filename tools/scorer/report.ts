import { seededRandom } from 'core/random';
import { loadModel } from 'functions/scorer/model';
import { runCommand } from 'tools/shared/command';
import { MODEL_FOLDER, speechFolderArgument } from './folders';
import { takesOf } from './speechFolder';
import { detectionTable, mergerTable, sectionOneTable } from './tables';
import { timeLongestExam } from './timing';
import { realErrorsIn, runTrial, type Trial } from './trials';

runCommand(async () => {
  const takes = [...takesOf(speechFolderArgument('score:report'))];
  console.log(await timeLongestExam(MODEL_FOLDER, takes));

  const model = await loadModel(MODEL_FOLDER);
  const withRealErrors = new Set(
    takes
      .filter(take => realErrorsIn(take).size > 0)
      .map(({ speaker }) => speaker),
  );
  const random = seededRandom(1);
  const trials: Trial[] = [];
  for (const take of takes)
    trials.push(
      await runTrial(
        model,
        take,
        withRealErrors.has(take.speaker) ? undefined : random,
      ),
    );
  for (const table of [detectionTable, sectionOneTable, mergerTable])
    console.log(`\n${table(trials)}`);
});
