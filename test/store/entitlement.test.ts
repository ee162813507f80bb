import {
  selectCardCount,
  selectIsMember,
  selectMembership,
} from 'store/entitlement/selectors';
import { buy, restorePurchases } from 'store/entitlement/thunks';
import { admitExam } from 'store/exam/admission';
import { selectLoadStatus } from 'store/saving/selectors';
import { relaunch, settle } from 'test/support/app';
import { never, openWith, wait } from 'test/support/exams';

const DAY_SEC = 86_400;

test('a trial is a membership, and it ends by itself with the app open and offline', async () => {
  const { app, billing } = await openWith(['monthly']);
  expect(selectMembership(app.getState())).toMatchObject({
    product: 'monthly',
    inTrial: true,
  });
  billing.mode = 'offline';
  await wait(app, 32 * DAY_SEC);
  expect(app.dispatch(admitExam())).toEqual({ cardId: null });
  await wait(app, 2 * DAY_SEC);
  expect([selectIsMember(app.getState()), app.dispatch(admitExam())]).toEqual([
    false,
    null,
  ]);
});

test('the app opens on its cached purchases while sign-in and the app store hang', async () => {
  const { app, billing, scoring } = await openWith(['yearly', 'card']);
  scoring.signIn.mockImplementation(never);
  billing.getEntitlement = never;
  const state = (await relaunch(app)).getState();
  expect([
    selectLoadStatus(state),
    selectIsMember(state),
    selectCardCount(state),
  ]).toEqual(['ready', true, 1]);
});

test.each([
  ['cancel', 'cancelled'],
  ['offline', 'offline'],
] as const)('a purchase in mode %s grants nothing', async (mode, outcome) => {
  const { app, billing } = await openWith();
  billing.mode = mode;
  expect([
    await app.dispatch(buy('card')),
    selectCardCount(app.getState()),
  ]).toEqual([outcome, 0]);
});

test('a purchase that cannot be confirmed is not called failed, and arrives later', async () => {
  const { app, billing } = await openWith();
  await settle();
  jest
    .spyOn(billing, 'getEntitlement')
    .mockRejectedValueOnce(new Error('Out of reach'));
  expect(await app.dispatch(buy('card'))).toBe('unconfirmed');
  expect([
    await app.dispatch(restorePurchases()),
    selectCardCount(app.getState()),
  ]).toEqual(['restored', 1]);
});

test('after a reinstall, Restore brings back a yearly membership', async () => {
  const { app, billing } = await (await openWith(['yearly'])).reinstall();
  billing.mode = 'failed-restore';
  expect([
    await app.dispatch(restorePurchases()),
    selectIsMember(app.getState()),
  ]).toEqual(['failed', false]);
  billing.mode = 'normal';
  expect(await app.dispatch(restorePurchases())).toBe('restored');
  expect(selectMembership(app.getState())?.product).toBe('yearly');
});

test('a build with no billing sells nothing, and grants nothing from its cache', async () => {
  const app = await relaunch((await openWith(['yearly', 'card'])).app, {
    billing: null,
  });
  expect([
    await app.dispatch(buy('card')),
    await app.dispatch(restorePurchases()),
  ]).toEqual(['failed', 'failed']);
  expect([selectIsMember(app.getState()), app.dispatch(admitExam())]).toEqual([
    false,
    null,
  ]);
});
