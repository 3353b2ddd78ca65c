import { useGetFundStatement } from '@varanda/api';
import { Callout, ListGroup, ListRow, Section } from '@varanda/ui';
import { useState } from 'react';
import { MonthStepper } from '@/components/MonthStepper';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { ActionMenu, useSheet } from '@/components/sheets';
import { formatApiMonth, formatMoneyChange } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { getFundLabel } from './categories';
import { DatedCaption } from './DatedCaption';
import { BalanceCard, FundCards } from './FundCards';
import { OpeningBalancesSheet, OtherIncomeSheet } from './FundSheets';
import { t } from './messages';

export function FundsScreen() {
  const condo = useCondo();
  const currentMonth = formatApiMonth(new Date());
  const [month, setMonth] = useState(currentMonth);
  const query = useGetFundStatement(condo.id, { month });
  const incomeSheet = useSheet();
  const openingSheet = useSheet();
  const menu = (
    <ActionMenu
      title={t('funds')}
      actions={[
        { icon: 'add-circle', label: t('addIncome'), onPress: incomeSheet.open },
        query.data && { icon: 'flag', label: t('openingBalances'), onPress: openingSheet.open },
      ]}
    />
  );
  return (
    <Screen title={t('funds')} actions={condo.isManager && menu}>
      <MonthStepper value={month} maxMonth={currentMonth} onChange={setMonth} />
      <QueryBoundary query={query} skeleton="summary">
        {({ funds, otherIncome, openingBalances, isLocked }) => (
          <>
            <BalanceCard funds={funds} />
            {condo.isManager &&
              funds.every((fund) => fund.openingCents === 0 && fund.closingCents === 0) && (
                <ListGroup>
                  <ListRow
                    icon="flag"
                    title={t('openingBalances')}
                    subtitle={t('openingText')}
                    onPress={openingSheet.open}
                  />
                </ListGroup>
              )}
            <FundCards funds={funds} />
            {otherIncome.length > 0 && (
              <Section title={t('otherIncome')}>
                <ListGroup>
                  {otherIncome.map(({ id, description, receivedOn, fund, amountCents }) => (
                    <ListRow
                      key={id}
                      icon="cash"
                      tone="success"
                      title={description}
                      value={formatMoneyChange(amountCents)}
                    >
                      <DatedCaption date={receivedOn} text={getFundLabel(fund)} />
                    </ListRow>
                  ))}
                </ListGroup>
              </Section>
            )}
            {isLocked && <Callout icon="lock-closed" text={t('lockedText')} />}
            <OpeningBalancesSheet {...openingSheet} balances={openingBalances} />
          </>
        )}
      </QueryBoundary>
      <OtherIncomeSheet {...incomeSheet} />
    </Screen>
  );
}
