import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { SavedFields } from 'store/saving/fields';

export const LANGUAGE_CHOICES = ['system', 'zh', 'en'] as const;
export const PLAYBACK_RATES = [0.75, 1, 1.25] as const;
const REMINDER_PROBLEMS = ['denied', 'failed'] as const;

interface Preferences {
  language: (typeof LANGUAGE_CHOICES)[number];
  playbackRate: (typeof PLAYBACK_RATES)[number];
  /** Whether a passage opens with its pinyin showing. */
  pinyinDefault: boolean;
}

interface ReminderSetting {
  /** `HH:mm` on the local clock, or null for no reminder. */
  reminderTime: string | null;
  /** Why the reminder that was asked for will not show. */
  reminderProblem: (typeof REMINDER_PROBLEMS)[number] | null;
}

type Settings = Preferences & ReminderSetting;

export const settingsFields: SavedFields<Settings> = {
  language: { row: v.picklist(LANGUAGE_CHOICES) },
  playbackRate: { row: v.picklist(PLAYBACK_RATES) },
  pinyinDefault: { row: v.boolean() },
  reminderTime: { row: v.nullable(v.pipe(v.string(), v.isoTime())) },
  reminderProblem: { row: v.nullable(v.picklist(REMINDER_PROBLEMS)) },
};

const initialState: Settings = {
  language: 'system',
  playbackRate: 1,
  pinyinDefault: true,
  reminderTime: null,
  reminderProblem: null,
};

const slice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    preferencesChanged(
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) {
      Object.assign(state, payload);
    },
    reminderChanged(
      state,
      { payload }: PayloadAction<Partial<ReminderSetting>>,
    ) {
      Object.assign(state, payload);
    },
  },
});

export const settingsReducer = slice.reducer;
export const { preferencesChanged, reminderChanged } = slice.actions;

export const selectSettings = (state: { settings: Settings }): Settings =>
  state.settings;
