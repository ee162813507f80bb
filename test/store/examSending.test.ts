import { selectCardCount } from 'store/entitlement/selectors';
import { buy, restorePurchases } from 'store/entitlement/thunks';
import { admitExam } from 'store/exam/admission';
import {
  selectHistory,
  selectScore,
  selectStatus,
  selectUnscoredExam,
} from 'store/exam/selectors';
import { retryExam } from 'store/exam/sending';
import { discardExam } from 'store/exam/thunks';
import { resetProgress } from 'store/reset';
import { relaunch, settle, type App } from 'test/support/app';
import { never, openWith, sitExam, wait } from 'test/support/exams';

const OFFLINE = { status: 'waiting', reason: 'offline' } as const;

/** The exam's total, or else how it stands, and the cards shown. */
const standing = ({ getState }: App, id: string) => [
  selectScore(getState(), id)?.total ?? selectStatus(getState(), id),
  selectCardCount(getState()),
];

async function handIn(outcome, products = ['card']) {
  const opened = await openWith(products);
  opened.scoring.outcome = outcome;
  const id = await sitExam(opened.app);
  opened.scoring.outcome = null;
  return { ...opened, id };
}

async function reopen(app: App) {
  const reopened = await relaunch(app);
  await settle();
  return reopened;
}

test('a score spends the card for good, and tells the planner of weak sounds', async () => {
  const { app, id, reinstall } = await handIn(null);
  expect(standing(app, id)).toEqual([87.4, 0]);
  expect(app.getState().progress.contrasts['n/l']?.missed).toBeGreaterThan(0);
  expect(standing(await reopen(app), id)).toEqual([87.4, 0]);
  expect(await (await reinstall()).app.dispatch(restorePurchases())).toBe(
    'nothing',
  );
});

test('a member spends no card', async () => {
  const { app, id } = await handIn(null, ['card', 'monthly']);
  expect(standing(app, id)).toEqual([87.4, 1]);
});

test('a failed exam holds its card and waits for Retry, also after a relaunch', async () => {
  const {
    app: first,
    id,
    scoring,
  } = await handIn({ status: 'failed', reason: 'unreachable' });
  const app = await reopen(first);
  await wait(app, 3600);
  expect([...standing(app, id), scoring.score.mock.calls.length]).toEqual([
    'failed',
    1,
    1,
  ]);
  expect(app.dispatch(admitExam())).toBeNull();
  app.dispatch(retryExam(id));
  await settle();
  expect(standing(app, id)).toEqual([87.4, 0]);
});

test('a waiting exam is sent again ever more slowly, and at once when the network returns', async () => {
  const { app, id, scoring } = await handIn(OFFLINE);
  scoring.outcome = OFFLINE;
  for (const [index, seconds] of [5, 10, 20, 40, 80, 160, 300, 300].entries()) {
    await wait(app, seconds - 1);
    expect(scoring.score).toHaveBeenCalledTimes(index + 1);
    await wait(app, 1);
  }
  expect(standing(app, id)).toEqual(['waiting', 1]);
  scoring.outcome = null;
  app.services.network.setOnline(true);
  await settle();
  expect(standing(app, id)).toEqual([87.4, 0]);
});

test('two waiting exams hold a card each, and both are scored', async () => {
  const { app, id, scoring } = await handIn(OFFLINE, ['card', 'card']);
  scoring.outcome = OFFLINE;
  const second = await sitExam(app);
  scoring.outcome = null;
  await wait(app, 300);
  expect([...standing(app, id), ...standing(app, second)]).toEqual([
    87.4, 0, 87.4, 0,
  ]);
});

test('an exam being scored is neither sent twice nor discarded, and is sent again after a kill', async () => {
  const { app, id, scoring } = await handIn(never());
  app.dispatch(retryExam(id));
  app.dispatch(discardExam(id));
  await wait(app, 30);
  expect(standing(app, id)).toEqual(['scoring', 1]);
  expect(standing(await reopen(app), id)).toEqual([87.4, 0]);
  const [first, ...later] = scoring.score.mock.calls;
  expect(later).toEqual([first]);
});

test('killed before the result is saved, the app still has the card to fetch it with', async () => {
  const { app, id, billing } = await handIn(OFFLINE);
  app.services.storage.failing.add('setMany');
  await wait(app, 5);
  expect((await billing.getEntitlement()).cards).toHaveLength(1);
  expect(standing(await reopen(app), id)).toEqual([87.4, 0]);
});

test('a spent card that the app store could not be told of stays hidden until it is', async () => {
  const { app, id, billing } = await handIn(OFFLINE);
  billing.mode = 'offline';
  await wait(app, 5);
  billing.mode = 'normal';
  expect((await billing.getEntitlement()).cards).toHaveLength(1);
  expect(standing(await reopen(app), id)).toEqual([87.4, 0]);
  expect((await billing.getEntitlement()).cards).toEqual([]);
});

test.each([
  ['membership-expired', 'monthly'],
  ['card-spent', 'card'],
])(
  'after the refusal %s, a new card pays, but only when she asks',
  async (reason, product) => {
    const { app, id } = await handIn({ status: 'failed', reason }, [product]);
    await wait(app, 60 * 86_400);
    expect(app.dispatch(retryExam(id))).toBe(false);
    await app.dispatch(buy('card'));
    await wait(app, 600);
    expect(standing(app, id)).toEqual(['failed', 1]);
    expect(app.dispatch(retryExam(id))).toBe(true);
    await settle();
    expect(standing(app, id)).toEqual([87.4, 0]);
  },
);

test('a silent exam is refused in its own words and spends nothing', async () => {
  const { app, id } = await handIn({ status: 'failed', reason: 'no-speech' });
  expect([
    selectUnscoredExam(app.getState(), id)?.failure,
    ...standing(app, id),
  ]).toEqual(['noSpeech', 'failed', 1]);
});

test('retrying an exam whose result is gone spends no second card', async () => {
  const refusal = { status: 'failed', reason: 'already-scored' } as const;
  const { app, id, scoring } = await handIn(refusal, ['card', 'card']);
  scoring.outcome = refusal;
  for (let tap = 0; tap < 3; tap++) {
    app.dispatch(retryExam(id));
    await settle();
  }
  expect(standing(app, id)).toEqual(['failed', 1]);
});

describe('a reset', () => {
  test('deletes results here and, however late, on the server', async () => {
    const { app, scoring } = await handIn(null);
    scoring.deleteResults.mockResolvedValueOnce(false);
    await app.dispatch(resetProgress());
    await wait(app, 1);
    expect([
      selectHistory(app.getState()),
      app.services.recorder.files.size,
    ]).toEqual([[], 0]);
    await wait(await reopen(app), 600);
    expect(scoring.deleteResults).toHaveBeenCalledTimes(2);
  });

  test('keeps cards and unscored exams, and a result whose reply was lost', async () => {
    const { app, id, scoring } = await handIn({
      status: 'failed',
      reason: 'unreachable',
    });
    await app.dispatch(resetProgress());
    await wait(app, 600);
    expect([...standing(app, id), app.services.recorder.files.size]).toEqual([
      'failed',
      1,
      4,
    ]);
    expect(scoring.deleteResults).not.toHaveBeenCalled();
  });
});
