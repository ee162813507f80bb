import * as v from 'valibot';
import type { Storage } from 'services/storage';
import type { Entries, Snapshot } from './fields';
import { inCalls, isOfNewerFormat, KEY_PREFIX, REMOVED_KEY } from './keys';
import { FIELDS } from './layout';

interface Row {
  key: string;
  text: string;
}

export interface Stored {
  snapshot: Snapshot;
  damaged: Row[];
  /** Rows that are in storage but not in the snapshot, which the next save removes. */
  staleKeys: string[];
}

const FIELD_BY_PATH = new Map(FIELDS.map(field => [field.path, field]));

const KeyList = v.array(v.string());

/** Undefined, which JSON cannot hold, stands for damage. */
function parseRow<Value>(
  schema: v.GenericSchema<Value>,
  text: string,
): Value | undefined {
  try {
    const value: unknown = JSON.parse(text);
    return v.is(schema, value) ? value : undefined;
  } catch {
    return undefined;
  }
}

/** Puts a row's value in its place, and says whether the row was sound. */
function place(snapshot: Snapshot, { key, text }: Row): boolean {
  const [, slice = '', name = '', ...entryId] = key.split('/');
  const field = FIELD_BY_PATH.get(`${slice}/${name}`);
  if (!field) return false;
  const { path, rows } = field;
  const value = parseRow('row' in rows ? rows.row : rows.rowPerEntry, text);
  if (value === undefined) return false;
  if ('row' in rows) snapshot[path] = value;
  else ((snapshot[path] ??= {}) as Entries)[entryId.join('/')] = value;
  return true;
}

async function readRows(storage: Storage, keys: string[]): Promise<Row[]> {
  const texts = await storage.getMany(keys);
  return keys.map(key => {
    const text = texts[key];
    if (typeof text !== 'string') throw new Error(`Could not read ${key}`);
    return { key, text };
  });
}

/** Rejects if any row cannot be read: only a row whose text was seen can be called damaged. */
export async function readStored(
  storage: Storage,
): Promise<Stored | 'newerFormat'> {
  const keys = await storage.getAllKeys();
  if (keys.some(isOfNewerFormat)) return 'newerFormat';
  const calls = inCalls(keys.filter(key => key.startsWith(KEY_PREFIX)));
  const rows = (
    await Promise.all(calls.map(call => readRows(storage, call)))
  ).flat();

  const removedRow = rows.find(({ key }) => key === REMOVED_KEY);
  const removed = new Set(removedRow && parseRow(KeyList, removedRow.text));
  const snapshot: Snapshot = {};
  const damaged: Row[] = [];
  for (const row of rows) {
    if (row !== removedRow && !removed.has(row.key) && !place(snapshot, row))
      damaged.push(row);
  }
  return {
    snapshot,
    damaged,
    staleKeys: [
      ...keys.filter(key => removed.has(key)),
      ...damaged.map(({ key }) => key),
    ],
  };
}
