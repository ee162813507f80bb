import { expect, type Page } from '@playwright/test';

/** Every look that a screen must hold up in; between them they cover both of everything. */
export const LOOKS = [
  {
    locale: 'zh-CN',
    colorScheme: 'light',
    viewport: { width: 430, height: 932 },
  },
  {
    locale: 'zh-CN',
    colorScheme: 'dark',
    viewport: { width: 320, height: 568 },
  },
  {
    locale: 'en-US',
    colorScheme: 'light',
    viewport: { width: 320, height: 568 },
  },
  {
    locale: 'en-US',
    colorScheme: 'dark',
    viewport: { width: 430, height: 932 },
  },
] as const;

export const nameOf = ({
  locale,
  colorScheme,
  viewport,
}: (typeof LOOKS)[number]) =>
  `${locale.slice(0, 2)}-${colorScheme}-${viewport.width}`;

const LARGE_TEXT = 1.5;

async function seriousFaults(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window)))
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) =>
          `${id}: ${html.slice(0, 200)} ${failureSummary}`,
      ),
    );
}

const badTargets = (page: Page) =>
  page
    .locator(
      'button, a, input, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]',
    )
    .filter({ visible: true })
    .evaluateAll(controls =>
      controls
        .filter(control => {
          const { width, height, left, right } =
            control.getBoundingClientRect();
          return (
            Math.min(width, height) < 43.5 ||
            left < 0 ||
            right > innerWidth + 0.5
          );
        })
        .map(control => control.ariaLabel ?? control.textContent),
    );

/** A browser ignores the phone's text size, so this enlarges all interface text, even the labels that a phone keeps fixed. */
const scaleText = (page: Page, scale: number) =>
  page.locator('[dir=auto]').evaluateAll((texts, by) => {
    for (const { style } of texts) {
      if (!style.fontFamily.includes('Jakarta')) continue;
      style.fontSize = `${parseFloat(style.fontSize) * by}px`;
      style.lineHeight = `${parseFloat(style.lineHeight) * by}px`;
    }
  }, scale);

/** Screens mount after the tap that opens them, and a blank one would pass every check. */
async function whenDrawn(page: Page) {
  const size = () => page.locator('#root *').count();
  let before;
  do {
    before = await size();
    await page.waitForTimeout(200);
  } while ((await size()) !== before);
}

/** Checks a screen with axe and for 44-point targets. With SHOTS=FOLDER it also saves pictures of it. */
export async function audit(page: Page, name: string) {
  await whenDrawn(page);
  await page.evaluate(() =>
    Promise.all([
      document.fonts.ready,
      ...document
        .getAnimations()
        .filter(({ effect }) => effect.getTiming().iterations === 1)
        .map(({ finished }) => finished.catch(() => {})),
    ]),
  );
  if (process.env.SHOTS) {
    await page.screenshot({ path: `${process.env.SHOTS}/${name}.png` });
    await scaleText(page, LARGE_TEXT);
    await page.screenshot({ path: `${process.env.SHOTS}/large/${name}.png` });
    await scaleText(page, 1 / LARGE_TEXT);
  }
  expect.soft(await seriousFaults(page), `axe on ${name}`).toEqual([]);
  expect.soft(await badTargets(page), `targets on ${name}`).toEqual([]);
}
