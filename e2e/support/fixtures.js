import { test as base, expect } from '@playwright/test';
import { ApiClient } from './api';
import { startApi, startPreview } from './servers';

export { expect };

/** Each worker has its own server and database, so a test may move the clock or kill the server. */
export const test = base.extend({
  isSeeded: [false, { scope: 'worker', option: true }],

  server: [
    async ({ isSeeded }, use) => {
      const [server, preview] = await Promise.all([startApi({ isSeeded }), startPreview()]);
      await use({ ...server, previewUrl: preview.url });
      preview.stop();
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  api: async ({ server }, use) => {
    const api = new ApiClient(server.url);
    await use(api);
    await api.setClock(null);
  },

  /** Opens the app at `path` in a new browser profile, signed in as `user` unless it is null. */
  openApp: async ({ browser, server }, use) => {
    const contexts = [];
    const pageErrors = [];
    await use(async (user, path = '/', { fontScale, ...contextOptions } = {}) => {
      const localStorage = [{ name: 'preview.apiUrl', value: server.url }];
      if (fontScale) localStorage.push({ name: 'preview.fontScale', value: String(fontScale) });
      if (user) localStorage.push({ name: 'varanda.token', value: user.token });
      const context = await browser.newContext({
        baseURL: server.previewUrl,
        storageState: { cookies: [], origins: [{ origin: server.previewUrl, localStorage }] },
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

// Screens lower in the stack stay in the DOM, so these helpers match only what is visible.

export function findText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

export function findField(page, label) {
  return page.getByRole('textbox', { name: label, exact: true }).last();
}

/** Taps the topmost visible text, or else the control, called `name`. */
export function tap(page, name) {
  const labelled = page.getByRole('button', { name, exact: true });
  return page
    .getByText(name, { exact: true })
    .or(labelled)
    .filter({ visible: true })
    .last()
    .click();
}

export async function selectOption(page, label, option) {
  await tap(page, new RegExp(`^${label}: `));
  await page.getByRole('dialog').getByRole('textbox').fill(option);
  await page.getByRole('dialog').getByText(option).first().click();
}

export async function pickDate(page, label, value) {
  await tap(page, new RegExp(`^${label}: `));
  await page.getByTestId('date-picker').fill(value);
  await tap(page, 'Done');
}

/** Taps `name` and answers the file chooser with a path, or with `{ name, mimeType, buffer }`. */
export async function chooseFile(page, name, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, name)]);
  await chooser.setFiles(file);
}

/** A CSV file for `chooseFile`, in the encoding that Excel writes in Brazil. */
export function buildCsvFile(text) {
  return { name: 'import.csv', mimeType: 'text/csv', buffer: Buffer.from(text, 'latin1') };
}

/** Fills the text fields named by the keys of `values`, in order. */
export async function fillFields(page, values) {
  for (const [label, text] of Object.entries(values)) await findField(page, label).fill(text);
}

/** Pays the charge on screen at the fake gateway's card page. */
export async function payByCard(page, cardNumber) {
  const [checkout] = await Promise.all([
    page.context().waitForEvent('page'),
    tap(page, 'Pay by card'),
  ]);
  await expect(findText(page, 'Processing')).toBeVisible();
  await checkout.getByLabel('Card number').fill(cardNumber);
  await checkout.getByRole('button', { name: 'Pay' }).click();
}
