/** Every key starts with the format, so a newer one is known without reading a row, and shares no key with this one. */
const FORMAT = 1;

export const KEY_PREFIX = `v${FORMAT}/`;

/** Lists the rows that count as gone though they may still be there. It lets one write both set and remove. */
export const REMOVED_KEY = `${KEY_PREFIX}removed`;

export const isOfNewerFormat = (key: string): boolean =>
  Number(/^v(\d+)\//.exec(key)?.[1]) > FORMAT;

/** AsyncStorage binds each key of a call as an SQL variable, and older Android allows 999. */
const KEYS_PER_CALL = 999;

export const inCalls = <Row>(rows: readonly Row[]): Row[][] =>
  Array.from({ length: Math.ceil(rows.length / KEYS_PER_CALL) }, (_, index) =>
    rows.slice(index * KEYS_PER_CALL, (index + 1) * KEYS_PER_CALL),
  );
