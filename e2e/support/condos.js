import { fillFields, selectOption, tap } from './fixtures';

/** Completes the first step of the condo wizard, which leads to the unit list. */
export async function submitCondoDetails(page, name) {
  await fillFields(page, { 'Condo name': name, City: 'Santos' });
  await selectOption(page, 'State', 'São Paulo');
  await tap(page, 'Continue');
}

/** Fills the unit list with two floors of two units. */
export async function generateFourUnits(page) {
  await tap(page, 'Generate from floors');
  await fillFields(page, { Blocks: 'A', Floors: '2', 'Units per floor': '2' });
  await tap(page, 'Use this list');
}
