import { createI18n } from 'i18n/config';
import { DAY, test } from './support/app';
import { audit, LOOKS, nameOf } from './support/audit';

for (const look of LOOKS) {
  test.describe(nameOf(look), () => {
    test.use({ ...look, permissions: ['microphone'] });

    test('the study screens pass axe and have thumb-sized targets', async ({
      page,
      phone,
    }) => {
      test.slow();
      const { t } = createI18n(look.locale.slice(0, 2));
      const check = name => audit(page, `${nameOf(look)}-${name}`);
      const press = key =>
        phone.button(new RegExp(`^${t(key).replace(/[()]/g, '.')}`)).click();
      const tab = name => phone.tab(t(`tab.${name}`));
      const scrollTo = key =>
        phone
          .text(t(key))
          .first()
          .evaluate(element => element.scrollIntoView());
      const rate = async rating => {
        await page.clock.fastForward(20_000);
        await press('study:reveal');
        await press(`rating.${rating}`);
      };

      await phone.openOnMonday();
      await phone.text(t('plan:welcome')).waitFor();
      await check('01-onboarding');
      for (const category of ['initial', 'final', 'tone', 'passage'])
        await page
          .getByRole('checkbox', { name: t(`category.${category}`) })
          .click();
      await scrollTo('plan:days.title');
      await check('02-forecast');
      await press('plan:region.title');
      await check('03-region');
      await page.getByRole('radio', { name: t('plan:regions.fujian') }).click();
      await press('plan:continue');

      await press('today:start');
      await check('04-card');
      for (const rating of [
        'knew',
        'unsure',
        'forgot',
        'unsure',
        'knew',
        'unsure',
        'forgot',
        'knew',
      ])
        await rate(rating);
      await press('study:leave');
      await check('05-summary');
      await press('done');
      await page.clock.fastForward(DAY);
      await press('today:start');
      await rate('knew');
      await press('study:reveal');
      await check('06-revealed');
      await scrollTo('study:curve.title');
      await check('07-curve');
      await press('study:leave');
      await press('done');
      await check('08-today');

      await tab('Progress');
      await check('09-progress');
      await tab('Library');
      await check('10-library');
      for (const [key, name] of [
        ['category.final', '11-chart'],
        ['category.multi', '12-words'],
        ['library:topics.title', '13-topics'],
      ]) {
        await press(key);
        await check(name);
        await press('back');
      }
      await press('category.passage');
      await check('14-passages');
      await phone.button(/^1 /).click();
      await check('15-passage');
      await press('back');
      await press('back');
      await tab('Settings');
      await check('16-settings');
      await press('settings:about.title');
      await check('17-about');
    });
  });
}
