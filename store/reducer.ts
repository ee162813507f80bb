import { combineReducers } from '@reduxjs/toolkit';
import { progressReducer } from './progress/slice';
import { recordingsReducer } from './recordings/slice';
import { savingReducer } from './saving/slice';
import { settingsReducer } from './settings/slice';
import { studyReducer } from './study/slice';

export const slicesReducer = combineReducers({
  progress: progressReducer,
  recordings: recordingsReducer,
  saving: savingReducer,
  settings: settingsReducer,
  study: studyReducer,
});
