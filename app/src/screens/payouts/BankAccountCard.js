import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Spinner } from '../../components/Spinner';
import { Strip } from '../../components/Strip';
import { Text } from '../../components/Text';
import { useBankAccount, useBankSetupPage } from '../../hooks/payouts';
import { layout } from '../../styles/layout';

function BankAccountFallback({ query }) {
  if (query.isPaused) return null;
  if (!query.isError) return <Spinner size="small" />;
  if (query.error.code === 'payments_unavailable')
    return <Strip tone="warning">Bank setup isn’t available yet. What you earn is kept for you.</Strip>;
  return (
    <Strip tone="warning" actions={[{ label: 'Try again', onPress: query.refetch }]}>
      We couldn’t load your bank details.
    </Strip>
  );
}

export function BankAccountCard() {
  const bankQuery = useBankAccount();
  const { openPage, isOpening } = useBankSetupPage();
  if (!bankQuery.data) return <BankAccountFallback query={bankQuery} />;

  const { label } = bankQuery.data;
  if (label === null) {
    return (
      <Card>
        <View style={layout.row}>
          <IconBadge square icon="bank-outline" tone="warning" />
          <View style={layout.fill}>
            <Text variant="strong">Where should we pay you?</Text>
            <Text variant="quiet">Your bank details go straight to our payment service.</Text>
          </View>
        </View>
        <Button label="Set up your bank" busy={isOpening} onPress={openPage} />
      </Card>
    );
  }
  return (
    <Card style={layout.row}>
      <IconBadge square icon="bank-outline" tone="info" />
      <View style={layout.fill}>
        <Text variant="quiet">Payouts go to</Text>
        <Text variant="strong">{label}</Text>
      </View>
      <Button
        kind="plain"
        label="Change"
        accessibilityLabel="Change bank"
        disabled={isOpening}
        onPress={openPage}
      />
    </Card>
  );
}
