import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePayouts } from '../../hooks/payouts';
import { BankAccountCard } from './BankAccountCard';
import { PayoutTile } from './PayoutTile';
import { PayoutTotals } from './PayoutTotals';

export function PayoutsScreen() {
  const payoutsQuery = usePayouts();
  return (
    <Screen title="Payouts" scroll={false} query={payoutsQuery}>
      {(payouts) => (
        <PagedList
          query={payoutsQuery}
          renderRow={(payout) => <PayoutTile payout={payout} />}
          header={
            <>
              <PayoutTotals />
              <BankAccountCard />
              {payouts.length > 0 && <Text variant="heading">Completed jobs</Text>}
            </>
          }
          empty={
            <EmptyState
              icon="cash-multiple"
              title="No payouts yet"
              text="We send your pay to your bank 48 hours after each job ends."
            />
          }
        />
      )}
    </Screen>
  );
}
