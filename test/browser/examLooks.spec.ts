import type { Exam } from 'core/exam/life';
import type { Mistake } from 'core/exam/types';
import type { ScoreReply } from 'core/exam/wire';
import { syllableCharacters } from 'core/pinyin/align';
import { CONTRASTS, twinOf } from 'core/pinyin/contrasts';
import { expect } from './support/app';
import { audit, LOOKS, nameOf } from './support/audit';
import { SCORING_URL, test } from './support/candidate';

/** No reading can be steered to an exact total, so this stands in for the server's reply. */
function replyOf87Point4({ paper, cardId }: Exam): ScoreReply {
  const mistakes = [
    paper.characters,
    paper.words,
    paper.passage.clauses,
  ].flatMap((items, part) => {
    const characters = items.flatMap(({ text, spoken }) =>
      syllableCharacters(text, spoken),
    );
    const syllables = items.flatMap(({ spoken }) => spoken).slice(0, 3);
    return syllables.map((expected, index) => ({
      section: part + 1,
      index,
      syllable: characters[index],
      expected,
      heard:
        CONTRASTS.map(contrast => twinOf(expected, contrast)).find(Boolean) ??
        null,
      kind: index === 1 ? 'flawed' : 'wrong',
      span: { file: 0, startMs: 0, endMs: 300 },
    })) as Mistake[];
  });
  return {
    paidWith: { source: 'card', purchaseId: cardId! },
    result: {
      sections: [9.3, 18.9, 26, 33.2],
      total: 87.4,
      mistakes,
      weakContrasts: [],
      notJudged: ['vocabulary', 'grammar', 'topic', 'intonation'],
    },
  };
}

/** The small phone's looks hold both languages and both themes. Pictures are taken of all. */
const looks = LOOKS.filter(
  ({ viewport }) => process.env.SHOTS || viewport.width === 320,
);

for (const look of looks) {
  test.describe(nameOf(look), () => {
    test.use(look);

    test('acceptance 9: 87.4 shows 2A, and the exam screens pass axe and have thumb-sized targets', async ({
      candidate,
      phone,
      page,
    }) => {
      test.slow();
      const check = (name: string) =>
        audit(page, `${nameOf(look)}-exam-${name}`);
      await candidate.open();
      await candidate.arrive();
      await check('01-lobby');
      await candidate.press('exam:lobby.begin');
      await expect(page.getByRole('button', { name: /7/ })).toBeEnabled();
      await check('02-paywall');
      await candidate.press('back');
      await candidate.buy('card');
      await candidate.checkMicrophone();
      await check('03-microphone');

      const exam = await candidate.enterRoom();
      for (const section of [1, 2, 3] as const) {
        await candidate.speak(section);
        await check(`04-section-${section}`);
        await candidate.press('exam:room.next');
      }
      await page
        .getByRole('radio', { name: exam.paper.topics[1], exact: true })
        .click();
      await check('05-topics');
      await candidate.speak(4);
      await expect(phone.text(exam.paper.topics[1])).toBeVisible();
      await candidate.press('exam:room.pause');
      await candidate.sees('exam:paused.title');
      await check('06-paused');

      await page.route(SCORING_URL, route => route.abort('connectionrefused'), {
        times: 1,
      });
      await candidate.press('exam:continue');
      await candidate.answer([4]);
      await candidate.sees('exam:failure.server');
      await check('07-failed');

      await page.route(
        SCORING_URL,
        route => route.fulfill({ json: replyOf87Point4(exam) }),
        { times: 1 },
      );
      await candidate.press('retry');
      for (const text of ['87.4', '二级甲等', '2A'])
        await expect(phone.text(new RegExp(`^${text}$`))).toBeVisible();
      await check('08-result');
      await page
        .getByTestId('mistake')
        .first()
        .evaluate(row => row.scrollIntoView({ block: 'center' }));
      await check('09-mistakes');
      await candidate.press('back');
      await phone.text('二级甲等 2A').scrollIntoViewIfNeeded();
      await check('10-history');

      await phone.tab(candidate.t('tab.Progress'));
      await page
        .getByRole('img', {
          name: candidate.t('progress:scores.summary', { scores: '87.4' }),
        })
        .scrollIntoViewIfNeeded();
      await check('11-trend');
    });
  });
}
