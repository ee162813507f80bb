import { parentPort, workerData } from 'node:worker_threads';
import { loadBank } from 'core/bank/load';
import { seededRandom } from 'core/random';
import { PARTS, type PartName, type Run } from './report';

const { part, seed, group } = workerData as Run & { part: PartName };

parentPort?.postMessage(PARTS[part](loadBank(), group, seededRandom(seed)));
