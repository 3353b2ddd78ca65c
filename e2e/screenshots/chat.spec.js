import { defineScreenshots } from '../support/camera';
import { findField, findText, tap } from '../support/fixtures';

defineScreenshots('chat', async ({ signIn, open, capture, pick }) => {
  const resident = await signIn('resident');
  const { items } = await resident.get('/threads');
  const quotePath = `/messages/${items.find((thread) => thread.quoteId && thread.lastText).id}`;
  const directId = items.find((thread) => !thread.quoteId).id;

  const page = await open(resident, '/messages');
  await capture(page, '1-threads');
  await capture(page, '2-contacts', '/messages/new');
  await capture(page, '3-direct', `/messages/${directId}`);
  await page.goto(quotePath);
  const providerPage = await open(await signIn('provider'), quotePath);
  await capture(providerPage, '4-quote-provider');
  await findField(providerPage, pick('Message', 'Mensagem')).fill('Qual horário');
  await capture(page, '5-quote-typing');

  await resident.put(`/threads/${directId}/block`, { isBlocking: true });
  await capture(page, '6-blocked', `/messages/${directId}`);
  await resident.put(`/threads/${directId}/block`, { isBlocking: false });

  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.route(/socket\.io/, (route) => route.abort());
  await page.reload();
  await findField(page, pick('Message', 'Mensagem')).fill('Passo aí às 18h, pode ser?');
  await tap(page, pick('Send', 'Enviar'));
  await findText(page, pick('sending', 'enviando')).waitFor();
  await capture(page, '7-sending');
});
