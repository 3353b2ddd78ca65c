import { defineScreenshots } from '../support/camera';
import { findField } from '../support/fixtures';

defineScreenshots('chat', async ({ signIn, open, capture, pick }) => {
  const resident = await signIn('resident');
  const { items } = await resident.get('/threads');
  const quotePath = `/messages/${items.find((thread) => thread.quoteId && thread.lastText).id}`;

  const page = await open(resident, '/messages');
  await capture(page, '1-threads');
  await capture(page, '2-contacts', '/messages/new');
  await capture(page, '3-direct', `/messages/${items.find((thread) => !thread.quoteId).id}`);
  await page.goto(quotePath);
  const providerPage = await open(await signIn('provider'), quotePath);
  await capture(providerPage, '4-quote-provider');
  await findField(providerPage, pick('Message', 'Mensagem')).fill('Qual horário');
  await capture(page, '5-quote-typing');
});
