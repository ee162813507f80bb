import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { SyllableParts } from 'core/pinyin/syllable';
import type { InferenceSession, Tensor } from 'onnxruntime-web';
import { Inventory, type SoundTable, type Verdict } from './inventory';
import type { Thresholds } from './rivals';

/** The model hears in steps of 20 ms. */
export const STEPS_PER_SECOND = 50;
const THREADS = 2;

/** A first step, and one past the last. */
export interface Span {
  start: number;
  end: number;
}

/** The log likelihood that a stretch of speech is this syllable. Only differences mean anything. */
export type Likelihood = (syllable: SyllableParts) => number;

export interface Encoding {
  /** For each step, the probability of each state. */
  states: Float32Array[];
  /** Listens to each span as one syllable. */
  judge: <T extends Span>(
    spans: readonly T[],
  ) => Promise<(T & { likelihood: Likelihood })[]>;
}

export interface Model {
  inventory: Inventory;
  thresholds: Thresholds;
  /** Takes an even number of whole steps. */
  encode(samples: Float32Array): Promise<Encoding>;
}

function rowOf(
  { data, dims: [, width = 0] }: Tensor,
  row: number,
): Float32Array {
  return (data as Float32Array).subarray(row * width, (row + 1) * width);
}

/** Loads the runtime too, which is too slow to import while functions are being discovered. */
export async function loadModel(folder: string): Promise<Model> {
  const runtime = await import('onnxruntime-web');
  runtime.env.wasm.numThreads = THREADS;
  const read = (name: string): Promise<Buffer> =>
    readFile(path.join(folder, name));
  const readJson = async (name: string): Promise<unknown> =>
    JSON.parse(String(await read(name)));
  const open = async (name: string): Promise<InferenceSession> =>
    runtime.InferenceSession.create(await read(name));
  const encoder = await open('encoder.onnx');
  const judge = await open('judge.onnx');
  const inventory = new Inventory(
    (await readJson('sounds.json')) as SoundTable,
  );

  const judgeWithin =
    (encoded: Tensor): Encoding['judge'] =>
    async spans => {
      if (spans.length === 0) return [];
      const bounds = spans.flatMap(({ start, end }) => [start, end]);
      const { initial, final, tone, rhotic } = (await judge.run({
        encoded,
        spans: new runtime.Tensor('float32', bounds, [spans.length, 2]),
      })) as Record<keyof Verdict, Tensor>;
      return spans.map((span, row) => {
        const verdict = {
          initial: rowOf(initial, row),
          final: rowOf(final, row),
          tone: rowOf(tone, row),
          rhotic: rowOf(rhotic, row),
        };
        return {
          ...span,
          likelihood: syllable => inventory.likelihood(verdict, syllable),
        };
      });
    };

  return {
    inventory,
    thresholds: (await readJson('thresholds.json')) as Thresholds,
    async encode(samples) {
      const { encoded, states } = (await encoder.run({
        samples: new runtime.Tensor(samples),
      })) as Record<'encoded' | 'states', Tensor>;
      return {
        states: Array.from({ length: states.dims[0] ?? 0 }, (_, step) =>
          rowOf(states, step),
        ),
        judge: judgeWithin(encoded),
      };
    },
  };
}
