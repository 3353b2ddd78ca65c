import { type CompanyDetail, useGetOwnCompany } from '@varanda/api';
import type { ComponentType } from 'react';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { MoreButton } from './MoreButton';
import { t } from './messages';
import { NoCompany } from './NoCompany';

export interface CompanyProps {
  company: CompanyDetail;
}

/** Renders `Content` for a company's staff. Anyone else is offered to create or join a company. */
export function requireCompany(Content: ComponentType<CompanyProps>, { isTab = false } = {}) {
  return function CompanyRoute() {
    const query = useGetOwnCompany();
    const company = query.data?.company;
    if (company) return <Content key={company.id} company={company} />;
    return (
      <Screen title={t('company')} isTab={isTab} actions={isTab && <MoreButton />}>
        <QueryBoundary query={query} skeleton="cards">
          {({ invitations }) => <NoCompany invitations={invitations} />}
        </QueryBoundary>
      </Screen>
    );
  };
}
