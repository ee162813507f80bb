import type { GenericSchema } from 'valibot';

/** A field is saved as one row or, if it is a record that grows, as one row for each entry. */
export type FieldRows<Value = unknown, Entry = unknown> =
  { row: GenericSchema<Value> } | { rowPerEntry: GenericSchema<Entry> };

/** The fields of a slice that are saved. Their names are part of the rows' keys, and so of the format. */
export type SavedFields<State> = {
  [Field in keyof State]?: FieldRows<
    State[Field],
    State[Field][keyof State[Field]]
  >;
};

/** The value of each saved field, by `slice/field`. */
export type Snapshot = Record<string, unknown>;

export type Entries = Record<string, unknown>;
