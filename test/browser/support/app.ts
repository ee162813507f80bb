import { test as base, expect, type Page } from '@playwright/test';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

/** The app as a learner handles it, in English. */
export class Phone {
  constructor(readonly page: Page) {}

  button = (name: string | RegExp) =>
    this.page.getByRole('button', { name, exact: true });
  text = (text: string | RegExp) =>
    this.page.getByText(text).filter({ visible: true });
  /** A figure with its name, such as "New items: 7". */
  figure = (name: string | RegExp) =>
    this.page.getByRole('group', { name, exact: true });
  tab = (name: string) => this.page.getByRole('tab', { name }).click();

  open = () => this.page.goto('/phone.html');
  back = () => this.button('Back').click();

  /** Starts the clock on a Monday morning. It then runs on by itself. */
  async openOnMonday() {
    await this.page.clock.install({ time: '2027-03-01T08:00:00+08:00' });
    await this.open();
  }

  /** Sets what the dev panel sets. It holds from the next launch. */
  simulate = (simulation: object) =>
    this.page.evaluate(
      value => localStorage.setItem('simulation', value),
      JSON.stringify(simulation),
    );

  async reinstall() {
    await this.page.goto('/');
    await this.button('Reinstall the app').click();
    await this.page
      .frameLocator('iframe')
      .getByRole('button', { name: 'Continue' })
      .waitFor();
    await this.open();
  }

  async setDays(days: number) {
    const preset = days <= 15 ? 7 : 30;
    await this.page
      .getByRole('radio', { name: `${preset} d`, exact: true })
      .click();
    const step = this.button(days < preset ? 'One day fewer' : 'One day more');
    for (let left = Math.abs(days - preset); left > 0; left--)
      await step.click();
  }

  async keepOnly(categories: string[]) {
    for (const tile of await this.page.getByRole('checkbox').all()) {
      const name = (await tile.innerText()).split('\n')[1];
      await tile.setChecked(categories.includes(name));
    }
  }

  async onboard({
    categories,
    days,
  }: { categories?: string[]; days?: number } = {}) {
    await this.button('Continue').waitFor();
    if (categories) await this.keepOnly(categories);
    if (days) await this.setDays(days);
    await this.button('Continue').click();
    await this.figure(/^New items/).waitFor();
  }

  async record(button: string) {
    await this.button(button).click();
    await this.button('Stop recording').waitFor();
    await this.page.waitForTimeout(1000);
    await this.button('Stop recording').click();
  }

  async rate(...ratings: ('Knew it' | 'Unsure' | 'Forgot')[]) {
    for (const rating of ratings) {
      await this.button('Show pinyin').click();
      await this.button(new RegExp(`^${rating}`)).click();
    }
  }
}

/** Gives each test a `phone`, and fails it on any uncaught error in the page. */
export const test = base.extend<{ phone: Phone }>({
  phone: async ({ page }, use) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    await use(new Phone(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
