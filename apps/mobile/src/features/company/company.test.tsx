import { api, buildProfile, CONDO_ID, renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildFeePlan } from './bulk/feePlans';

const COMPANY = { id: 'company-1', name: 'Horizonte', taxId: '1', ownerUserId: 'user-1' };
const PATH = `/companies/${COMPANY.id}`;
const STAFF = buildProfile({ role: 'company_staff', unitId: null, unitLabel: null });
const DRAFT = {
  condoId: CONDO_ID,
  name: 'Aurora',
  unitCount: 4,
  isIssued: false,
  dueDate: '2027-02-10',
  lastTotalCents: 100_000,
  lastReserveCents: 5000,
  budgetCents: 120_000,
};

function renderAsStaff(url: string) {
  api.onGet('/me/company').reply(200, { company: COMPANY, invitations: [] });
  renderApp(url, { profile: STAFF });
}

function replyPerRun(body: string, fields: object): [number, object] {
  const runs: { condoId: string }[] = JSON.parse(body).runs;
  return [200, { items: runs.map(({ condoId }) => ({ condoId, errorCode: null, ...fields })) }];
}

test.each([
  ['the last fee', DRAFT, 'last', 110_000],
  ['the budget plus the reserve part', DRAFT, 'budget', 137_500],
  ['the last fee if there is no budget', { ...DRAFT, budgetCents: 0 }, 'budget', 110_000],
] as const)('a 10%% adjustment applies to %s', (_, draft, source, expected) => {
  const { run } = buildFeePlan(draft, '2027-02', { source, adjustmentPercent: 10 });
  expect(run).toMatchObject({ totalCents: expected, reserveCents: 5500 });
});

test('a failed batch does not stop the next, and only it is retried', async () => {
  const condos = [1, 2, 3, 4, 5, 6].map((n) => ({
    ...DRAFT,
    condoId: `c${n}`,
    name: `Condo ${n}`,
  }));
  api.onGet(`${PATH}/fee-drafts`).reply(200, { month: '2027-02', condos });
  api
    .onPost(`${PATH}/fee-runs/preview`)
    .reply(({ data }: { data: string }) =>
      replyPerRun(data, { chargeCount: 4, minCents: 1, maxCents: 1 }),
    );
  const batchSizes: number[] = [];
  api.onPost(`${PATH}/fee-runs`).reply(({ data }: { data: string }) => {
    batchSizes.push(JSON.parse(data).runs.length);
    return batchSizes.length === 1 ? [503] : replyPerRun(data, { outcome: 'done' });
  });
  renderAsStaff('/company/fees');
  fireEvent.press(await screen.findByText('Review 6 condos'));
  fireEvent.press(await screen.findByText('Issue 24 charges'));
  await screen.findByText('5 condos failed');

  fireEvent.press(screen.getByText('Retry'));

  await screen.findByText('6 of 6');
  expect(batchSizes).toEqual([5, 1, 5]);
});

test('a dashboard that fails to load shows Retry and no figures', async () => {
  api.onGet(`${PATH}/dashboard`).reply(500);
  renderAsStaff('/company');

  await screen.findByText('Retry');

  expect(screen.queryByText('0 condos')).toBeNull();
});

test('staff who are not the owner cannot invite', async () => {
  api
    .onGet('/me/company')
    .reply(200, { company: { ...COMPANY, ownerUserId: 'user-2' }, invitations: [] });
  api.onGet(`${PATH}/staff`).reply(200, { staff: [], invitations: [] });
  renderApp('/company/staff', { profile: STAFF });

  await screen.findByText('Leave the company');

  expect(screen.queryByText('Invite staff')).toBeNull();
});

test('fee drafts that fail to load show no count of condos', async () => {
  api.onGet(`${PATH}/fee-drafts`).reply(500);
  renderAsStaff('/company/fees');

  await screen.findByText('Retry');

  expect(screen.queryByText('Review 0 condos')).toBeNull();
});
