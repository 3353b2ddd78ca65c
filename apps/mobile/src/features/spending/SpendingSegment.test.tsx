import { api, CONDO_ID, renderApp } from '@test/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const PATH = `/condos/${CONDO_ID}/spending-summary`;
const MARCH = {
  month: '2025-03',
  fromMonth: '2025-03',
  toMonth: '2025-03',
  hasExpenses: true,
  totalCents: 0,
  completeCents: 0,
  categories: [],
  bars: [],
};
const YEAR = {
  ...MARCH,
  fromMonth: '2025-01',
  toMonth: '2025-12',
  bars: Array.from({ length: 12 }, (_, index) => ({
    month: `2025-${String(index + 1).padStart(2, '0')}`,
    totalCents: 10_000 * (index + 1),
    budgetCents: 0,
    centsByCategory: {},
  })),
};

function getLastSelection() {
  return api.history.get.filter(({ url }) => url === PATH).at(-1)?.params;
}

test('the previous period follows the selected one while it is still loading', async () => {
  api.onGet(PATH).replyOnce(200, MARCH);
  api.onGet(PATH).reply(() => new Promise(() => {}));
  renderApp('/finance?segment=spending');

  fireEvent.press(await screen.findByText('Year'));
  fireEvent.press(screen.getByLabelText('Earlier period'));

  await waitFor(() => expect(getLastSelection()).toEqual({ period: 'year', month: '2024-03' }));
});

test('a screen reader steps through the year chart and opens a month', async () => {
  api.onGet(PATH).reply(200, YEAR);
  renderApp('/finance?segment=spending');
  const chart = await screen.findByLabelText('Chart by month');

  for (const actionName of ['increment', 'increment', 'increment', 'decrement']) {
    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } });
  }
  fireEvent.press(screen.getByText('See February · R$200.00'));

  await waitFor(() => expect(getLastSelection()).toEqual({ period: 'month', month: '2025-02' }));
});
