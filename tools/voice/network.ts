import { readFileSync } from 'node:fs';
import path from 'node:path';

interface Layer {
  /** For each input, its weight in every output. */
  rows: Float32Array[];
  biases: Float32Array;
}

/** Fully connected layers with a rectifier between them. */
type Network = readonly [Layer, ...Layer[]];

/** Reads what write_network in fit/fit_voice.py wrote. */
export function readNetwork(name: string): Network {
  const bytes = readFileSync(path.join(__dirname, 'weights', `${name}.bin`));
  const values = new Float32Array(new Uint8Array(bytes).buffer);
  let offset = 0;
  const take = (count: number): Float32Array =>
    values.subarray(offset, (offset += count));
  const takeLayer = (): Layer => {
    const [inputs = 0, outputs = 0] = take(2);
    const rows = Array.from({ length: inputs }, () => take(outputs));
    return { rows, biases: take(outputs) };
  };
  const layers: [Layer, ...Layer[]] = [takeLayer()];
  while (offset < values.length) layers.push(takeLayer());
  return layers;
}

/** Most inputs are zero, so only the others' rows are added, four at a time to spare loads and stores. */
function addRows(
  start: Float32Array,
  rows: readonly Float32Array[],
  inputs: Float32Array,
): Float32Array {
  const sums = start.slice();
  const active: number[] = [];
  for (let index = 0; index < inputs.length; index++)
    if (inputs[index] !== 0) active.push(index);
  const rowAt = (place: number): Float32Array =>
    rows[active[place] ?? 0] ?? start;
  const inputAt = (place: number): number =>
    place < active.length ? (inputs[active[place] ?? 0] ?? 0) : 0;
  for (let place = 0; place < active.length; place += 4) {
    const [rowA, rowB, rowC, rowD] = [
      rowAt(place),
      rowAt(place + 1),
      rowAt(place + 2),
      rowAt(place + 3),
    ];
    const [a, b, c, d] = [
      inputAt(place),
      inputAt(place + 1),
      inputAt(place + 2),
      inputAt(place + 3),
    ];
    for (let output = 0; output < sums.length; output++)
      sums[output] =
        (sums[output] ?? 0) +
        a * (rowA[output] ?? 0) +
        b * (rowB[output] ?? 0) +
        c * (rowC[output] ?? 0) +
        d * (rowD[output] ?? 0);
  }
  return sums;
}

function rectify(values: Float32Array): Float32Array {
  for (let index = 0; index < values.length; index++)
    values[index] = Math.max(0, values[index] ?? 0);
  return values;
}

/** Takes the leading inputs once, and gives the network as a function of the rest. */
export function withLeadingInputs(
  [first, ...others]: Network,
  leading: readonly number[],
): (rest: readonly number[]) => Float32Array {
  const partial = addRows(first.biases, first.rows, new Float32Array(leading));
  const restRows = first.rows.slice(leading.length);
  return rest =>
    others.reduce(
      (values, { biases, rows }) => addRows(biases, rows, rectify(values)),
      addRows(partial, restRows, new Float32Array(rest)),
    );
}
