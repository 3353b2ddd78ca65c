import type { OwnMembership } from '@varanda/api';
import { tCommon } from '@/i18n/common';
import { joinParts } from '@/i18n/format';

/** "A-101 · Owner", with the role if it is not resident. */
export function describeMembership({
  unitLabel,
  occupancy,
  role,
}: Pick<OwnMembership, 'unitLabel' | 'occupancy' | 'role'>): string {
  return joinParts(
    role !== 'resident' && tCommon(`role_${role}`),
    unitLabel,
    occupancy && tCommon(`occupancy_${occupancy}`),
  );
}
