import { ApiError } from '@varanda/api';
import { type Catalog, defineMessages } from '../messages';
import { amenitiesErrors } from './amenities';
import { billingErrors } from './billing';
import { chatErrors } from './chat';
import { collectionsErrors } from './collections';
import { companiesErrors } from './companies';
import { condoErrors } from './condos';
import { coreErrors } from './core';
import { feedErrors } from './feed';
import { maintenanceErrors } from './maintenance';
import { packagesErrors } from './packages';
import { providersErrors } from './providers';
import { purchasesErrors } from './purchases';
import { spendingErrors } from './spending';

/** The text of every error code that the server returns. `npm run check:api` finds missing ones. */
const catalog: Catalog = {
  ...amenitiesErrors,
  ...chatErrors,
  ...collectionsErrors,
  ...companiesErrors,
  ...feedErrors,
  ...maintenanceErrors,
  ...packagesErrors,
  ...providersErrors,
  ...purchasesErrors,
  ...spendingErrors,
  ...billingErrors,
  ...condoErrors,
  ...coreErrors,
};
export const getErrorCodeText = defineMessages(catalog);

export function getErrorText(error: unknown): string {
  const isKnown = error instanceof ApiError && error.code in catalog;
  return getErrorCodeText(isKnown ? error.code : 'internal_error');
}
