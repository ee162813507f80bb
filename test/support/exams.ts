import { loadBank } from 'core/bank/load';
import type { ExamResult } from 'core/exam/types';
import {
  createLocalBilling,
  type LocalBilling,
} from 'dev/billing/localBilling';
import { readProof } from 'dev/billing/proof';
import type { ProductId } from 'services/billing';
import type { Scoring, ScoringOutcome, Submission } from 'services/scoring';
import { buy } from 'store/entitlement/thunks';
import { tellRoom } from 'store/exam/room';
import { selectRoom, selectSitting } from 'store/exam/selectors';
import { beginExam, generateNextPaper } from 'store/exam/thunks';
import { tick } from 'store/lifecycle';
import { openApp, settle, type App } from './app';
import { ManualClock } from './clock';

export const RESULT: ExamResult = {
  sections: [9.3, 18.9, 26, 33.2],
  total: 87.4,
  mistakes: [],
  weakContrasts: ['n/l'],
  notJudged: [],
};

export const never = <Value>(): Promise<Value> => new Promise(() => undefined);

/** Scores every exam alike, unless it is given another outcome. */
export class FakeScoring implements Scoring {
  outcome: ScoringOutcome | Promise<ScoringOutcome> | null = null;
  signIn = jest.fn(async () => true);
  isReachable = jest.fn(async () => true);
  deleteResults = jest.fn(async () => true);
  score = jest.fn(
    async ({
      payment: { source, proof },
    }: Submission): Promise<ScoringOutcome> =>
      this.outcome ?? {
        status: 'scored',
        result: RESULT,
        paidWith: { source, purchaseId: readProof(proof)!.id },
      },
  );
}

function keyValueStore() {
  const items = new Map<string, string>();
  return {
    getItem: (key: string) => items.get(key) ?? null,
    setItem: (key: string, value: string) => void items.set(key, value),
  };
}

const bank = loadBank();

/** Opens a new installation and buys the products. `reinstall` gives another on the same store account. */
export async function openWith(
  products: ProductId[] = [],
  account = keyValueStore(),
) {
  const clock = new ManualClock();
  const billing: LocalBilling = createLocalBilling({
    account,
    installation: keyValueStore(),
    clock,
  });
  const scoring = new FakeScoring();
  const app = await openApp({ bank, billing, clock, scoring });
  for (const product of products) await app.dispatch(buy(product));
  return { app, billing, scoring, reinstall: () => openWith([], account) };
}

export async function wait(app: App, seconds: number): Promise<void> {
  app.services.clock.advance(seconds * 1000);
  app.dispatch(tick());
  app.dispatch(tellRoom({ type: 'tick' }));
  await settle();
}

export const beginNextExam = (app: App): boolean =>
  app.dispatch(beginExam(app.dispatch(generateNextPaper())));

export async function answerSection(app: App): Promise<void> {
  await wait(app, 10);
  await wait(app, 40);
  app.dispatch(tellRoom({ type: 'next' }));
  await settle();
}

/** Sits the exam under way, or else a new one, to its end, and gives its id. */
export async function sitExam(app: App): Promise<string> {
  if (!beginNextExam(app)) app.dispatch(tellRoom({ type: 'resume' }));
  const { id } = selectSitting(app.getState())!;
  for (
    let section = selectRoom(app.getState())!.section;
    section <= 4;
    section++
  )
    await answerSection(app);
  return id;
}
