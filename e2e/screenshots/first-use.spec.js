import { defineScreenshots } from '../support/camera';

const TAB_PATHS = [
  '/feed',
  '/amenities',
  '/requests',
  '/finance',
  '/finance?segment=spending',
  '/finance?segment=savings',
  '/more',
];

const MEMBER_LIST_PATHS = [
  '/bookings',
  '/packages',
  '/purchases',
  '/providers',
  '/messages',
  '/messages/new',
];

const MANAGER_LIST_PATHS = [
  '/audit',
  '/bids',
  '/bookings/agenda',
  '/bookings/approvals',
  '/condos',
  '/contracts',
  '/expenses',
  '/expenses/drafts',
  '/fees',
  '/invite',
  '/joint-purchases',
  '/members',
  '/moderation',
  '/notifications',
  '/overdue',
  '/reports',
  '/savings/alerts',
  '/savings/comparison',
  '/savings/ideas',
  '/spending/budget',
  '/spending/funds',
  '/units',
];

const MEMBER_FORM_PATHS = ['/posts/new', '/requests/new', '/savings/new-idea'];

const MANAGER_FORM_PATHS = [
  '/amenities/new',
  '/bids/new',
  '/charges/new',
  '/condo-settings',
  '/contracts/new',
  '/debt-import',
  '/expenses/import',
  '/expenses/new',
  '/fees/levy',
  '/fees/new',
  '/joint-purchases/new',
  '/late-fees',
  '/notices/new',
  '/packages/new',
  '/packages/pickup',
  '/profile',
  '/purchases/new',
  '/savings/measure',
  '/spending/edit-budget',
  '/units/edit',
];

defineScreenshots('first-use', async ({ api, open, capture }) => {
  const building = await api.createBuilding();

  async function capturePaths(role, user, paths) {
    const page = await open(user, '/more');
    for (const path of paths) await capture(page, `${role}${path.replace(/\W/g, '-')}`, path);
  }

  await capturePaths('manager', building.manager, [
    ...TAB_PATHS,
    ...MEMBER_LIST_PATHS,
    ...MANAGER_LIST_PATHS,
    ...MEMBER_FORM_PATHS,
    ...MANAGER_FORM_PATHS,
  ]);
  const resident = await building.addMember('Ana Souza', 'A-101');
  await capturePaths('resident', resident, [...TAB_PATHS, ...MEMBER_LIST_PATHS]);
  const concierge = await building.addMember('José Pereira');
  await capturePaths('concierge', concierge, [...TAB_PATHS, ...MEMBER_LIST_PATHS, '/requests/new']);
});
