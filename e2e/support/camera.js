import { test as base, expect } from './fixtures';
import { applyFontScale } from './fontScale';

/** `VARIANTS=light-en,dark-pt` selects what `npm run screenshots` captures. */
const VARIANTS = {
  'light-en': { locale: 'en-US', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  'dark-pt': { locale: 'pt-BR', colorScheme: 'dark', viewport: { width: 360, height: 780 } },
  tablet: { locale: 'pt-BR', colorScheme: 'light', viewport: { width: 1024, height: 1180 } },
  'large-text': {
    locale: 'pt-BR',
    colorScheme: 'light',
    viewport: { width: 390, height: 844 },
    fontScale: 2,
  },
};
const variantNames = (process.env.VARIANTS ?? 'light-en,dark-pt').split(',');

async function waitUntilSettled(page) {
  await page.getByRole('heading').first().waitFor({ state: 'attached' });
  await expect(page.getByTestId('skeleton').filter({ visible: true })).toHaveCount(0);
  await page.waitForTimeout(500);
}

/**
 * Declares the screenshots of one feature, saved as screenshots/<variant>/<feature>/<name>.png.
 * `scenario` runs once per variant on the seeded database, and receives:
 *
 * - `signIn(login)`: the API client of a test login, such as 'resident'
 * - `open(user, path)`: a page in the variant's language, scheme and size
 * - `capture(page, name, path?)`: opens `path` if given, waits for the data and saves the screen
 * - `pick(english, portuguese)`: the text in the variant's language
 */
export function defineScreenshots(feature, scenario) {
  base.use({ isSeeded: true });
  for (const variant of variantNames) {
    base(`${feature} ${variant}`, async ({ api, openApp }) => {
      const options = VARIANTS[variant];
      await scenario({
        api,
        signIn: (login) => api.signIn(`${login}@varanda.example`),
        open: (user, path) => openApp(user, path, { ...options, deviceScaleFactor: 1.5 }),
        pick: (english, portuguese) => (options.locale === 'en-US' ? english : portuguese),
        async capture(page, name, path, { isLoading } = {}) {
          if (path) await page.goto(path);
          await (isLoading ? page.waitForTimeout(1500) : waitUntilSettled(page));
          if (options.fontScale) {
            await applyFontScale(page, options.fontScale);
            await page.waitForTimeout(400);
          }
          await page.screenshot({ path: `screenshots/${variant}/${feature}/${name}.png` });
        },
      });
    });
  }
}
