import { combineReducers } from '@reduxjs/toolkit';
import { entitlementReducer } from './entitlement/slice';
import { serverReducer } from './exam/serverSlice';
import { examReducer } from './exam/slice';
import { progressReducer } from './progress/slice';
import { recordingsReducer } from './recordings/slice';
import { savingReducer } from './saving/slice';
import { settingsReducer } from './settings/slice';
import { studyReducer } from './study/slice';

export const slicesReducer = combineReducers({
  entitlement: entitlementReducer,
  exam: examReducer,
  progress: progressReducer,
  recordings: recordingsReducer,
  saving: savingReducer,
  server: serverReducer,
  settings: settingsReducer,
  study: studyReducer,
});
