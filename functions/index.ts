import path from 'node:path';
import { createScoreExam } from './scoreExam';

export const scoreExam = createScoreExam({
  // Every exam is refused until the verifier for an app store is handed in here.
  verifier: null,
  // This file runs bundled, from lib/.
  modelFolder: path.join(import.meta.dirname, '../model'),
});
