import { projectPath } from 'tools/shared/paths';

export const MODEL_FOLDER = projectPath('functions/model');
