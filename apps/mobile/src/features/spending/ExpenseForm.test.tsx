import { api, buildProfile, CONDO_ID, renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

function renderForm() {
  const items = [{ supplier: 'Águas da Capital', category: 'water', description: 'Water bill' }];
  api.onGet(`/condos/${CONDO_ID}/supplier-suggestions`).reply(200, { items });
  renderApp('/expenses/new', { profile: buildProfile({ role: 'manager' }) });
}

test('a known supplier fills in the category and description of its last expense', async () => {
  renderForm();

  fireEvent.press(await screen.findByText('Águas da Capital'));

  expect(await screen.findByLabelText('Category: Water')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Water bill')).toBeOnTheScreen();
  expect(screen.getByLabelText('Consumption (m³)')).toBeOnTheScreen();
});

test('a published month is explained and the form keeps its values', async () => {
  api.onPost(`/condos/${CONDO_ID}/expenses`).reply(409, { code: 'month_closed' });
  renderForm();
  fireEvent.press(await screen.findByText('Águas da Capital'));
  fireEvent.changeText(screen.getByLabelText('Amount'), '12345');

  fireEvent.press(screen.getByText('Save expense'));

  expect(await screen.findByText(/Reopen the month to change it/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('R$123.45')).toBeOnTheScreen();
});
