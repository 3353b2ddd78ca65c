import { submitCondoDetails } from '../support/condos';
import {
  buildCsvFile,
  chooseFile,
  expect,
  findField,
  findText,
  tap,
  test,
} from '../support/fixtures';

test('a bad unit file is explained, and the corrected one creates the condo', async ({
  api,
  openApp,
}) => {
  const page = await openApp(await api.createUser('Paula Andrade', 'manager'), '/condos/new');
  await submitCondoDetails(page, 'Edifício Acácias');

  await chooseFile(
    page,
    'Import a file',
    buildCsvFile('Bloco;Apto;Fração\nA;1;60%\nTérreo;01;muito'),
  );
  await expect(findText(page, 'Row 3 · Fração')).toBeVisible();
  await chooseFile(
    page,
    'Import a file',
    buildCsvFile('Bloco;Apto;Fração\nA;1;60%\nTérreo;01;40%'),
  );
  await expect(findText(page, '40.0000%')).toBeVisible();
  await tap(page, 'Create with 2 units');

  await expect(page.getByTestId('invite-code')).toBeVisible();
});

test('a repeated unit in a pasted list is named by its row', async ({ api, openApp }) => {
  const page = await openApp(await api.createUser('Paula Andrade', 'manager'), '/condos/new');
  await submitCondoDetails(page, 'Edifício Acácias');

  await tap(page, 'Paste a list');
  await findField(page, 'One unit per line').fill('A-101\nA-101');
  await tap(page, 'Use this list');

  await expect(findText(page, 'Row 2')).toBeVisible();
});

test('a manager renames a unit, and is asked before losing the edit', async ({ api, openApp }) => {
  const { manager, path } = await api.createBuilding();
  const page = await openApp(manager, '/condo-settings');
  await tap(page, 'Units and fractions');
  await tap(page, 'B-102');
  await findField(page, 'Number').fill('201');
  await tap(page, 'Done');

  await tap(page, 'Back');
  await expect(findText(page, 'Discard your changes?')).toBeVisible();
  await tap(page, 'Close');
  await tap(page, 'Save');

  await expect(findText(page, 'Time zone')).toBeVisible();
  expect((await manager.get(`${path}/units`)).items.at(-1).label).toBe('B-201');
});
