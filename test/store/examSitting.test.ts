import { filesOf, REPORTS_KEPT } from 'core/exam/life';
import { selectCardCount } from 'store/entitlement/selectors';
import { admitExam } from 'store/exam/admission';
import { tellRoom } from 'store/exam/room';
import {
  selectReport,
  selectRoom,
  selectScoreTrend,
  selectSitting,
} from 'store/exam/selectors';
import { checkSound } from 'store/exam/soundCheck';
import { discardExam } from 'store/exam/thunks';
import { setForeground } from 'store/lifecycle';
import { selectDamagedCount } from 'store/saving/selectors';
import { killAndOpen, relaunch, settle, type App } from 'test/support/app';
import {
  answerSection,
  beginNextExam,
  never,
  openWith,
  sitExam,
  wait,
} from 'test/support/exams';
import { FakeRecorder } from 'test/support/recorder';

const phaseOf = (app: App) => selectRoom(app.getState())?.phase;

async function inSection3() {
  const opened = await openWith(['card']);
  beginNextExam(opened.app);
  await answerSection(opened.app);
  await answerSection(opened.app);
  return opened;
}

async function record(app: App) {
  await wait(app, 10);
  await wait(app, 100);
}

test('nothing begins without a card or a membership', async () => {
  const { app } = await openWith();
  expect(beginNextExam(app)).toBe(false);
  expect(selectSitting(app.getState())).toBeNull();
});

test('the recorder starts only once the beep is over, and also if it cannot be played', async () => {
  const { app } = await inSection3();
  let failBeep!: () => void;
  const play = jest
    .spyOn(app.services.player, 'play')
    .mockReturnValue(new Promise((_, reject) => (failBeep = reject)));
  await wait(app, 10);
  expect([play.mock.calls[0]![0].name, app.services.recorder.listener]).toEqual(
    ['beep', null],
  );
  failBeep();
  await settle();
  expect(phaseOf(app)?.name).toBe('recording');
});

test('ticks and levels leave the state alone, so nothing renders with them', async () => {
  const { app } = await inSection3();
  const onLevel = jest.fn();
  app.services.clock.advance(10_000);
  app.dispatch(tellRoom({ type: 'tick' }, onLevel));
  await settle();
  const state = app.getState();
  app.services.recorder.listener!.onLevel(0.7);
  await wait(app, 1);
  expect(onLevel).toHaveBeenCalledWith(0.7);
  expect(app.getState()).toBe(state);
});

test.each([
  ['leaving the app', (app: App) => app.dispatch(setForeground(false))],
  ['a call', (app: App) => app.services.recorder.listener!.onInterrupted()],
])(
  '%s closes the recording, and both parts of the section are sent',
  async (_, interrupt) => {
    const { app, scoring } = await inSection3();
    await record(app);
    interrupt(app);
    await wait(app, 40);
    expect([phaseOf(app)?.name, app.services.recorder.listener]).toEqual([
      'paused',
      null,
    ]);
    await sitExam(app);
    const { recordings } = scoring.score.mock.calls[0]![0];
    expect(recordings.map(files => files.length)).toEqual([1, 1, 2, 1]);
    expect(recordings.flat()).toEqual([...app.services.recorder.files]);
  },
);

test('a microphone that will not start pauses the exam', async () => {
  const { app } = await inSection3();
  app.services.recorder.permission = 'denied';
  await wait(app, 10);
  expect(phaseOf(app)).toMatchObject({
    name: 'paused',
    pause: { cause: 'microphone' },
  });
});

test.each<[string, (app: App) => Promise<void>]>([
  ['preparing', app => wait(app, 5)],
  [
    'opening',
    app => {
      app.services.recorder.start = never;
      return wait(app, 10);
    },
  ],
  ['recording', record],
  [
    'closing',
    async app => {
      app.services.recorder.stop = never;
      await record(app);
      app.dispatch(tellRoom({ type: 'next' }));
    },
  ],
  ['paused', app => record(app).then(() => app.dispatch(setForeground(false)))],
])(
  'killed while %s, the app keeps the finished sections and the card',
  async (name, reach) => {
    const { app: killed, scoring } = await inSection3();
    const exam = selectSitting(killed.getState());
    const finished = filesOf(selectRoom(killed.getState())!.takes);
    await reach(killed);
    await settle();
    expect(phaseOf(killed)?.name).toBe(name);

    const app = await killAndOpen(killed, { recorder: new FakeRecorder() });
    expect(selectSitting(app.getState())).toEqual(exam);
    expect([
      phaseOf(app)?.name,
      selectCardCount(app.getState()),
      selectDamagedCount(app.getState()),
    ]).toEqual(['paused', 1, 0]);
    await sitExam(app);
    expect(
      scoring.score.mock.calls[0]![0].recordings.slice(0, 2).flat(),
    ).toEqual(finished);
    expect(selectCardCount(app.getState())).toBe(0);
  },
);

test('the file left open by a kill is deleted at the next launch', async () => {
  const { app } = await inSection3();
  await record(app);
  await relaunch(app);
  await settle();
  expect(app.services.recorder.files.size).toBe(2);
});

test('discarding an exam frees its card and deletes its recordings', async () => {
  const { app } = await inSection3();
  expect(app.dispatch(admitExam())).toBeNull();
  app.dispatch(discardExam(selectSitting(app.getState())!.id));
  await settle();
  expect(app.services.recorder.files.size).toBe(0);
  expect(beginNextExam(app)).toBe(true);
});

test('every score is kept, but only the latest reports and their recordings', async () => {
  const { app: first, scoring } = await openWith(['yearly']);
  const ids: string[] = [];
  while (ids.length < REPORTS_KEPT + 2) ids.push(await sitExam(first));
  const app = await relaunch(first);
  expect(selectScoreTrend(app.getState()).map(({ id }) => id)).toEqual(ids);
  expect(ids.filter(id => selectReport(app.getState(), id))).toEqual(
    ids.slice(2),
  );
  expect(app.services.recorder.files.size).toBe(4 * REPORTS_KEPT);
  const passages = scoring.score.mock.calls
    .slice(0, 5)
    .map(([{ paper }]) => paper.passage.id);
  expect(new Set(passages).size).toBe(5);
});

test('the microphone check stops at its verdict, and its file does not outlive the app', async () => {
  const { app } = await openWith();
  const { recorder } = app.services;
  const checking = app.dispatch(
    checkSound(jest.fn(), new AbortController().signal),
  );
  for (let reading = 0; reading < 15; reading++)
    recorder.listener!.onLevel(0.6);
  expect(await checking).toEqual({
    verdict: 'good',
    file: [...recorder.files][0],
  });
  await relaunch(app);
  await settle();
  expect([recorder.listener, recorder.files.size]).toEqual([null, 0]);
});

test('a launch deletes the file of a microphone check that was in progress at exit', async () => {
  const { app } = await openWith();
  void app.dispatch(checkSound(jest.fn(), new AbortController().signal));
  await settle();
  expect(app.services.recorder.files.size).toBe(1);
  await relaunch(app);
  await settle();
  expect(app.services.recorder.files.size).toBe(0);
});
