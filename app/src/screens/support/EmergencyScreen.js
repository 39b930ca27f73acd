import { formatPhone } from '@maplehound/rules/format';
import { Linking } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Strip } from '../../components/Strip';
import { useConfig } from '../../hooks/account';
import { useCreateEmergencyTicket } from '../../hooks/tickets';

export function EmergencyScreen({ route }) {
  const config = useConfig();
  const { mutate, isPending, isSuccess, error } = useCreateEmergencyTicket();

  const footer = (
    <>
      {error && <Strip tone="bad">{error.message}</Strip>}
      {!isSuccess && (
        <Button
          danger
          icon="alert-outline"
          label="Alert the care team"
          busy={isPending}
          onPress={() => mutate(route.params.bookingId)}
        />
      )}
      {config && (
        <Button
          kind="outlined"
          icon="phone-outline"
          label={`Call ${formatPhone(config.supportPhone)}`}
          onPress={() => Linking.openURL(`tel:${config.supportPhone}`)}
        />
      )}
    </>
  );
  return (
    <Screen title="Emergency" footer={footer}>
      {isSuccess ? (
        <EmptyState
          icon="check-circle-outline"
          tone="good"
          title="The care team has been alerted"
          text="They have this booking’s details and will phone you. Keep your phone close."
        />
      ) : (
        <EmptyState
          icon="alert-outline"
          tone="bad"
          title="Need help right now?"
          text="One tap alerts our care team, day or night. They see this booking and phone you."
        />
      )}
      <Strip tone="warning">If a life is at risk, call 911 or the nearest vet first.</Strip>
    </Screen>
  );
}
