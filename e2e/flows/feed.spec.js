import { chooseFile, expect, findField, findText, tap, test } from '../support/fixtures';

const COMPOSER_FIELD = 'What would you like to share?';

test('a post with a photo and a poll gets a vote and a comment', async ({ api, openApp }) => {
  const building = await api.createBuilding();
  const page = await openApp(await building.addMember('Ana Souza', 'A-101'));
  await tap(page, 'Write a post');
  await findField(page, COMPOSER_FIELD).fill('Which colour for the gate?');
  await chooseFile(page, 'Gallery', 'apps/mobile/assets/icon.png');
  await expect(page.getByRole('button', { name: 'Remove Photo 1' })).toBeVisible();
  await tap(page, 'Add a poll');
  await findField(page, 'Option 1').fill('Coral');
  await findField(page, 'Option 2').fill('Navy');
  await tap(page, 'Post');

  await page.getByRole('radio', { name: /Navy/ }).click();
  await expect(findText(page, '1 vote')).toBeVisible();
  await tap(page, 'Comments, 0');
  await findField(page, 'Write a comment').fill('Navy hides the dust.');
  await tap(page, 'Send');

  await expect(findText(page, 'Comment sent')).toBeVisible();
  await expect(findField(page, 'Write a comment')).toHaveValue('');
  await expect(findText(page, 'Navy hides the dust.')).toBeVisible();
});

test('a corrupt photo gets an error and the draft stays', async ({ api, openApp }) => {
  const page = await openApp((await api.createBuilding()).manager, '/posts/new');
  await findField(page, COMPOSER_FIELD).fill('Look at this');

  await chooseFile(page, 'Gallery', {
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('no image'),
  });

  await expect(findText(page, "That file isn't a photo or PDF we can read.")).toBeVisible();
  await expect(findField(page, COMPOSER_FIELD)).toHaveValue('Look at this');
});

test('a reported post is deleted from the moderation list', async ({ api, openApp }) => {
  const building = await api.createBuilding();
  const author = await building.addMember('Caio Lima', 'A-102');
  await author.post(`${building.path}/posts`, { text: 'Easy money' });
  const resident = await openApp(await building.addMember('Ana Souza', 'A-101'));
  await tap(resident, 'More actions');
  await tap(resident, 'Report');
  await tap(resident, 'Spam or scam');
  await tap(resident, 'Report');
  await expect(findText(resident, 'Sent to the manager')).toBeVisible();

  const manager = await openApp(building.manager, '/notifications');
  await tap(manager, 'Post reported');
  await tap(manager, 'Delete');
  await manager.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(findText(manager, 'Nothing to review')).toBeVisible();

  await resident.reload();
  await expect(findText(resident, 'Post removed')).toBeVisible();
});

test('posts move down when the campaigns above them load late', async ({ api, openApp }) => {
  const { id, path, manager } = await api.createBuilding();
  const deadline = new Date(Date.now() + 2 * 86_400_000).toISOString();
  await manager.post(`${path}/group-purchases`, {
    title: 'Honey',
    unitPriceCents: 3200,
    minQty: 5,
    deadline,
  });
  await manager.post('/notice-broadcasts', {
    condoIds: [id],
    title: 'Rules',
    text: 'Read them.',
    pinned: true,
  });
  await manager.post(`${path}/posts`, { text: 'Found a key' });
  const page = await openApp(manager, '/more');
  const heldRoutes = [];
  await page.route('**/group-purchases?*', (route) => heldRoutes.push(route));
  await tap(page, 'Feed');
  await expect(findText(page, 'Found a key')).toBeVisible();

  await heldRoutes[0].continue();

  const getTop = async (text) => (await findText(page, text).boundingBox()).y;
  const getGap = async () => (await getTop(/^Manager · /)) - (await getTop(/^Closes in/));
  await expect.poll(getGap).toBeGreaterThan(40);
});
