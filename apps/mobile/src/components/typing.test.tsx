import { api, buildPage, buildProfile, CONDO_ID, renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

const ROW_TEXT = 'Bruno Lima';
const PERSON = { id: 'user-2', name: 'Beatriz Lima', photo: null };
const CREATED_AT = '2027-01-10T12:00:00Z';
const MANAGER = buildProfile({ role: 'manager' });

// Jest replaces the native Text with a class component, whose renders can be counted.
const renderText = jest.spyOn(Text.prototype, 'render');

afterEach(() => renderText.mockClear());

function countRowRenders(): number {
  return renderText.mock.contexts.filter(({ props }) => props.children === ROW_TEXT).length;
}

/** Types into `label` key by key, and returns how often that rendered the row with `ROW_TEXT`. */
async function countRowRendersWhileTyping(label: string) {
  await screen.findByText(ROW_TEXT);
  expect(countRowRenders()).toBeGreaterThan(0);
  // Typing is synchronous, which keeps debounces and background requests out of the count.
  renderText.mockClear();
  for (const text of ['b', 'br', 'bru']) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  return countRowRenders();
}

test('typing a comment renders no comment row', async () => {
  const content = { createdAt: CREATED_AT, author: PERSON, authorRole: 'resident' };
  const post = { id: 'post-1', text: 'Found a key', photos: [], pollOptions: [], voteCounts: [] };
  api.onGet('/posts/post-1').reply(200, { ...content, ...post, likeCount: 0, commentCount: 1 });
  api
    .onGet('/posts/post-1/comments')
    .reply(200, buildPage([{ ...content, id: 'comment-1', text: ROW_TEXT }]));
  renderApp('/posts/post-1');

  expect(await countRowRendersWhileTyping('Write a comment')).toBe(0);
});

test('typing a message renders no message bubble', async () => {
  const message = { id: 'message-1', threadId: 'thread-1', senderId: PERSON.id, sequence: 1 };
  api.onGet('/threads/thread-1').reply(200, { id: 'thread-1', peer: PERSON, state: 'open' });
  api
    .onGet('/threads/thread-1/messages')
    .reply(200, buildPage([{ ...message, clientId: 'c', text: ROW_TEXT, sentAt: CREATED_AT }]));
  renderApp('/messages/thread-1');

  expect(await countRowRendersWhileTyping('Message')).toBe(0);
});

test('typing a server-side search renders no row', async () => {
  const member = { id: 'membership-2', role: 'resident', person: { ...PERSON, name: ROW_TEXT } };
  api.onGet(`/condos/${CONDO_ID}/memberships`).reply(200, buildPage([member]));
  renderApp('/members', { profile: MANAGER });

  expect(await countRowRendersWhileTyping('Name, e-mail or unit')).toBe(0);
});

test('typing in a searchable picker renders no option', async () => {
  const units = [{ id: 'unit-1', label: ROW_TEXT }];
  api.onGet('/invites/ABCD2345').reply(200, { name: 'Edifício Aurora', units });
  renderApp('/join?code=ABCD2345');
  fireEvent.press(await screen.findByLabelText('Unit: Choose'));

  expect(await countRowRendersWhileTyping('Find a unit')).toBe(0);
});

test('typing a dashboard search renders no condo card', async () => {
  const figures = { collectedCents: 0, billedCents: 0, overdueCents: 0, balanceCents: 0 };
  const totals = { ...figures, openRequestCount: 0, unitCount: 4 };
  const condos = [{ ...totals, id: CONDO_ID, name: ROW_TEXT, city: 'Santos' }];
  api.onGet('/me/company').reply(200, { company: { id: 'company-1', name: 'Horizonte' } });
  api.onGet('/companies/company-1/dashboard').reply(200, { month: '2027-01', totals, condos });
  renderApp('/company', { profile: MANAGER });
  fireEvent.press(await screen.findByLabelText('Search'));

  expect(await countRowRendersWhileTyping('Find a condo')).toBe(0);
});
