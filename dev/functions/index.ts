import path from 'node:path';
import { createScoreExam } from 'functions/scoreExam';
import { localVerifier } from './verifier';

export const scoreExam = createScoreExam({
  verifier: localVerifier,
  // This file runs bundled, from build/functions/.
  modelFolder: path.join(import.meta.dirname, '../../functions/model'),
});
