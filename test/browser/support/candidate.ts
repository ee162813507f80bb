import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from '@playwright/test';
import type { Exam, UnscoredExam } from 'core/exam/life';
import { SECTION_INDEXES } from 'core/exam/sections';
import type { Paper, PaperItem, SectionIndex } from 'core/exam/types';
import { LOCAL_HOST, scoringUrl } from 'dev/emulators/addresses';
import { concatenate } from 'functions/scorer/samples';
import { createI18n } from 'i18n/config';
import type { ProductId } from 'services/billing';
import { KEY_PREFIX } from 'store/saving/keys';
import { encodeWav } from 'test/server/support/wav';
import { SAMPLE_RATE } from 'tools/voice/format';
import { speakPassage } from 'tools/voice/passage';
import { speakWord } from 'tools/voice/speak';
import { expect, test as base, type Phone } from './app';
import { launchOptions } from './chromium';
import { plantRows, savedRows } from './rows';

export const SCORING_URL = scoringUrl(LOCAL_HOST);

/** Chromium reads this file anew each time that a recording starts. */
const MICROPHONE_FILE = path.join(
  tmpdir(),
  `zizheng-microphone-${process.pid}.wav`,
);

const GAP = new Float32Array(0.3 * SAMPLE_RATE);
const PREPARATION_MS = 10_000;
const SHORTEST_SECTION_MS = 1_000;

export const readItems = (items: readonly Pick<PaperItem, 'spoken'>[]) =>
  concatenate([
    GAP,
    ...items.flatMap(({ spoken }) => [speakWord(spoken), GAP]),
  ]);

/** All four sections in the app's own voice. The passage stands in for the talk too. */
export function readPaper({
  characters,
  words,
  passage,
}: Paper): Float32Array[] {
  const { samples } = speakPassage(
    passage.clauses.map(({ spoken }) => [{ spoken, pause: 'comma' }]),
  );
  const text = concatenate([GAP, samples]);
  return [
    readItems(characters),
    readItems(words),
    text,
    text.subarray(0, 60 * SAMPLE_RATE),
  ];
}

/** Buys and sits mock exams through the screens, in the page's language. */
export class Candidate {
  readonly page: Page;
  readonly t;

  constructor(
    readonly phone: Phone,
    locale: string,
  ) {
    this.page = phone.page;
    this.t = createI18n(locale.slice(0, 2)).t;
  }

  press = (key: string) => this.phone.button(this.t(key)).click();
  sees = (key: string) => this.phone.text(this.t(key)).first().waitFor();
  heading = (section: SectionIndex) =>
    this.page.getByRole('heading', {
      name: this.t(`exam:section.${section}.name`),
    });
  willSay = (samples: Float32Array) =>
    writeFile(MICROPHONE_FILE, encodeWav(samples, SAMPLE_RATE));

  /** Opens an installation that draws the same papers in every run. */
  async open() {
    await this.phone.open();
    await this.sees('plan:welcome');
    await plantRows(this.page, [[`${KEY_PREFIX}exam/paperSeed`, '1']]);
    await this.page.reload();
  }

  /** Goes through onboarding to the lobby. */
  async arrive() {
    await this.press('plan:continue');
    await this.phone.tab(this.t('tab.Lobby'));
  }

  async buy(product: ProductId) {
    await this.press('exam:lobby.begin');
    await this.page
      .getByRole('radio', { name: this.t(`paywall:offer.${product}.name`) })
      .click();
    const action = this.t(
      `paywall:deal.${product === 'card' ? 'card' : 'trial'}.action`,
      { price: '.+', days: '.+' },
    );
    await this.phone.button(new RegExp(action)).click();
  }

  async checkMicrophone() {
    await this.willSay(
      speakPassage([
        [
          {
            spoken:
              'wo3 zheng4 zai4 can1 jia1 pu3 tong1 hua4 shui3 ping2 mo2 ni3 ce4 shi4'.split(
                ' ',
              ),
            pause: 'comma',
          },
        ],
      ]).samples,
    );
    await this.press('exam:lobby.begin');
    await this.press('exam:check.idle');
    await this.sees('exam:check.good');
  }

  async enterRoom(): Promise<Exam> {
    await this.press('exam:check.enter');
    await this.heading(1).waitFor();
    return this.saved('exam/sitting');
  }

  async begin(): Promise<Exam> {
    await this.checkMicrophone();
    return this.enterRoom();
  }

  /** Skips the preparation, then speaks into the microphone in real time. */
  async speak(section: SectionIndex, samples: Float32Array = GAP) {
    await this.heading(section).waitFor();
    await this.willSay(samples);
    await this.page.clock.fastForward(PREPARATION_MS);
    await this.page
      .getByText(this.t('exam:room.recording'), { exact: true })
      .waitFor();
    await this.page.waitForTimeout(
      ((samples.length + GAP.length) / SAMPLE_RATE) * 1000,
    );
    await this.page.clock.fastForward(SHORTEST_SECTION_MS);
  }

  async answer(
    sections: readonly SectionIndex[] = SECTION_INDEXES,
    speech: Float32Array[] = [],
  ) {
    for (const section of sections) {
      await this.speak(section, speech[section - 1]);
      await this.press(section < 4 ? 'exam:room.next' : 'exam:room.handIn');
      if (section === 4) await this.press('exam:room.early.confirm');
    }
  }

  /** Puts a reading of the whole paper in place of an unscored exam's recordings. Through the microphone it takes six minutes. */
  async dub({ id, paper }: Exam) {
    const { takes } = await this.saved<UnscoredExam>(`exam/unscored/${id}`);
    const speech = readPaper(paper);
    for (const { section, file } of takes) {
      const address = `data:audio/wav;base64,${encodeWav(speech[section - 1]!, SAMPLE_RATE).toString('base64')}`;
      await this.page.evaluate(
        async ([name, wav]) =>
          (await caches.open('recordings')).put(
            `/recordings/${name}`,
            new Response(await (await fetch(wav)).blob()),
          ),
        [file, address],
      );
    }
  }

  private async saved<Row>(key: string): Promise<Row> {
    const read = async () => (await savedRows(this.page, KEY_PREFIX + key))[0];
    await expect.poll(read).toBeTruthy();
    return (await read()) as Row;
  }
}

/** Gives each test a `candidate` whose clock can be moved and whose microphone can be spoken into. */
export const test = base.extend<{ candidate: Candidate }>({
  launchOptions: [
    launchOptions([
      `--use-file-for-fake-audio-capture=${MICROPHONE_FILE}%noloop`,
    ]),
    { scope: 'worker' },
  ],
  permissions: ['microphone'],
  candidate: async ({ phone, locale }, use) => {
    await phone.page.clock.install();
    await use(new Candidate(phone, locale!));
    await rm(MICROPHONE_FILE, { force: true });
  },
});
