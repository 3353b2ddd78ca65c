/** Opens the stand-in watch in a second tab of the browser profile of `phone`, which pairs them. */
export async function openWatch(phone) {
  const watch = await phone.context().newPage();
  await watch.goto('/preview/watch');
  return watch;
}

/** Taps "Collected" on the first package, and confirms it. */
export async function collectOnWatch(watch, label = 'Collected') {
  await watch.getByRole('button', { name: label }).first().click();
  await watch.getByRole('dialog').getByRole('button', { name: label }).click();
}
