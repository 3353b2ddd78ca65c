import type { OwnMembership, Role } from '@varanda/api';

/** The union of a user's memberships in one condo. */
export interface UserCondo {
  id: string;
  name: string;
  city: string;
  timeZone: string;
  companyId: string | null;
  isPending: boolean;
  role: Role;
  /** True for managers and for staff of the administration company. */
  isManager: boolean;
  /** True for concierges and everyone for whom `isManager` is true. */
  isFrontDesk: boolean;
  units: { id: string; label: string }[];
  memberships: OwnMembership[];
}

const ROLES_BY_PRECEDENCE: Role[] = ['manager', 'company_staff', 'resident', 'concierge'];

function mergeMemberships(first: OwnMembership, memberships: OwnMembership[]): UserCondo {
  const active = memberships.filter(({ status }) => status === 'active');
  const hasRole = (role: Role) => active.some((membership) => membership.role === role);
  const isManager = hasRole('manager') || hasRole('company_staff');
  return {
    id: first.condoId,
    name: first.condoName,
    city: first.city,
    timeZone: first.timeZone,
    companyId: first.companyId,
    isPending: active.length === 0,
    role: ROLES_BY_PRECEDENCE.find(hasRole) ?? first.role,
    isManager,
    isFrontDesk: isManager || hasRole('concierge'),
    units: active.flatMap(({ unitId: id, unitLabel: label }) => (id && label ? { id, label } : [])),
    memberships,
  };
}

export function groupByCondo(memberships: OwnMembership[]): UserCondo[] {
  const firstOfEachCondo = new Map(memberships.map((item) => [item.condoId, item]));
  return [...firstOfEachCondo.values()].map((first) =>
    mergeMemberships(
      first,
      memberships.filter(({ condoId }) => condoId === first.condoId),
    ),
  );
}
