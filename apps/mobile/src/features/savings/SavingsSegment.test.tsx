import { api, CONDO_ID, renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

function renderSavings(savedCents: number, monthCount: number) {
  const path = `/condos/${CONDO_ID}`;
  const overview = { savedCents, monthCount, monthlyCents: savedCents / (monthCount || 1) };
  api
    .onGet(`${path}/savings`)
    .reply(200, { ...overview, initiatives: [], alerts: [], openAlertCount: 0 });
  api.onGet(`${path}/my-share`).reply(200, { fraction: '0.25', unitCount: 4 });
  api.onGet(`${path}/cost-comparison`).reply(200, { status: 'too_few_peers', benchmarks: [] });
  return renderApp('/finance?segment=savings');
}

test('a saving is shown as reais a month for the unit', async () => {
  renderSavings(240_000, 2);

  expect(await screen.findByText(/R\$300\.00 a month for your unit/)).toBeOnTheScreen();
});

test('sharing names the building and its saving', async () => {
  const { files } = renderSavings(240_000, 2);

  fireEvent.press(await screen.findByLabelText('Share'));

  expect(files.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Residencial Ipê saved R$2,400 in the last 2 months'),
  );
});

test('a negative saving is shown as one', async () => {
  renderSavings(-40_000, 1);

  expect(await screen.findByText(/above their baselines, by R\$100\.00/)).toBeOnTheScreen();
});

test('too few similar buildings gives the reason and no figure', async () => {
  renderSavings(0, 0);

  expect(await screen.findByText('Too few similar buildings')).toBeOnTheScreen();
  expect(screen.queryByText(/R\$/)).toBeNull();
});
