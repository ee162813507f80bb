import { entitlementFields } from 'store/entitlement/slice';
import { serverFields } from 'store/exam/serverSlice';
import { examFields } from 'store/exam/state';
import { progressFields } from 'store/progress/saved';
import { recordingsFields } from 'store/recordings/slice';
import { settingsFields } from 'store/settings/slice';
import type { RootState } from 'store/types';
import type { FieldRows, SavedFields, Snapshot } from './fields';
import { savingFields } from './slice';

const LAYOUT: { [Slice in keyof RootState]?: SavedFields<RootState[Slice]> } = {
  entitlement: entitlementFields,
  exam: examFields,
  progress: progressFields,
  recordings: recordingsFields,
  saving: savingFields,
  server: serverFields,
  settings: settingsFields,
};

interface Field {
  slice: keyof RootState;
  name: string;
  /** `slice/name`. */
  path: string;
  rows: FieldRows;
}

export const FIELDS: readonly Field[] = Object.entries(LAYOUT).flatMap(
  ([slice, fields]) =>
    Object.entries<FieldRows>(fields).map(([name, rows]) => ({
      slice: slice as keyof RootState,
      name,
      path: `${slice}/${name}`,
      rows,
    })),
);

const valueIn = (state: RootState, { slice, name }: Field): unknown =>
  Reflect.get(state[slice], name);

export const needsSaving = (before: RootState, after: RootState): boolean =>
  FIELDS.some(field => valueIn(before, field) !== valueIn(after, field));

export const snapshotOf = (state: RootState): Snapshot =>
  Object.fromEntries(FIELDS.map(field => [field.path, valueIn(state, field)]));

export const withSnapshot = (state: RootState, snapshot: Snapshot): RootState =>
  FIELDS.filter(({ path }) => path in snapshot).reduce(
    (merged, { slice, name, path }) => ({
      ...merged,
      [slice]: { ...merged[slice], [name]: snapshot[path] },
    }),
    state,
  );
