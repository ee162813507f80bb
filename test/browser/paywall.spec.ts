import { DAY, expect } from './support/app';
import { test } from './support/candidate';

test('acceptance 5: Begin opens the Paywall for a free user, and only a finished purchase returns from it', async ({
  candidate,
  phone,
  page,
}) => {
  await phone.open();
  await phone.simulate({ billingMode: 'cancel' });
  await phone.open();
  await candidate.arrive();
  await candidate.buy('card');
  await expect(page.getByRole('radio')).toHaveText([
    /^Monthly.*free trial/,
    /^Yearly.*free trial/,
    /^Exam card/,
  ]);
  await expect(phone.text('Purchase cancelled')).toBeVisible();

  await phone.simulate({ billingMode: 'normal' });
  await phone.open();
  await phone.tab('Mock');
  await expect(phone.text('0 exam cards')).toBeVisible();
  await candidate.buy('card');
  await expect(phone.text('1 exam card')).toBeVisible();
});

test('acceptance 12: after a reinstall, Restore brings back a yearly membership', async ({
  candidate,
  phone,
}) => {
  await phone.open();
  await candidate.arrive();
  await candidate.buy('yearly');
  await expect(phone.text('Member on a free trial')).toBeVisible();

  await phone.simulate({ clockOffsetMs: 30 * DAY });
  await phone.reinstall();
  await candidate.arrive();
  await phone.button('Begin').click();
  await phone.button('Restore purchases').click();
  await expect(phone.text('Yearly member')).toBeVisible();
});

test('when sign-in hangs, Today opens, and the lobby and Paywall warn before anything is sold', async ({
  candidate,
  phone,
  page,
}) => {
  await page.route(/identitytoolkit/, () => undefined);
  await phone.open();
  await phone.onboard();
  await phone.tab('Mock');
  await phone.button('Begin').click();
  await expect(phone.button(/free trial/)).toBeDisabled();

  await page.clock.fastForward(10_000);
  await expect(phone.text(candidate.t('paywall:outOfReach'))).toBeVisible();
  await expect(phone.button(/free trial/)).toBeEnabled();
  await phone.back();
  await expect(phone.text(candidate.t('exam:lobby.outOfReach'))).toBeVisible();
});
