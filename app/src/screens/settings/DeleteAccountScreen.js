import { DELETED_USER } from '@maplehound/rules/names';
import { useEffect } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { Screen } from '../../components/Screen';
import { Strip } from '../../components/Strip';
import { useShowDialog } from '../../context/DialogHost';
import { useDeleteMe, useMe } from '../../hooks/account';

/** Returns the Strip actions that open whatever blocked the deletion. */
function getErrorActions(error, navigation) {
  const bookingId = error.body?.bookingId;
  if (bookingId) return [{ label: 'View', onPress: () => navigation.navigate('Booking', { id: bookingId }) }];
  if (error.code === 'bank_needed')
    return [{ label: 'Set up', onPress: () => navigation.navigate('Payouts') }];
  return [];
}

export function DeleteAccountScreen({ navigation }) {
  const { email, roles } = useMe();
  const { mutateAsync: deleteMe, error, reset: clearError } = useDeleteMe();
  const showDialog = useShowDialog();
  const isProvider = roles.includes('provider');
  useEffect(() => navigation.addListener('blur', clearError), [navigation, clearError]);

  const confirmDelete = () =>
    showDialog({
      title: 'Delete your account?',
      body: `The account for ${email} is deleted right away. This can’t be undone.`,
      confirmLabel: 'Delete',
      danger: true,
      // The dialog closes on failure, because the screen shows `error` with a link to its cause.
      onConfirm: () => deleteMe().catch(() => {}),
    });

  const footer = (
    <>
      {error && (
        <Strip tone="bad" actions={getErrorActions(error, navigation)}>
          {error.message}
        </Strip>
      )}
      <Button danger label="Delete my account" onPress={confirmDelete} />
    </>
  );
  return (
    <Screen title="Delete account" footer={footer}>
      <Card title="What we erase">
        <IconText large icon="account-outline">
          Your name, email address, phone number and photos
        </IconText>
        {roles.includes('owner') && (
          <IconText large icon="paw-outline">
            Your dogs’ profiles, saved cards and the text of your reviews
          </IconText>
        )}
        {isProvider && (
          <IconText large icon="card-account-details-outline">
            Your provider profile, rates and availability
          </IconText>
        )}
        <IconText large icon="message-text-outline">
          The messages and support requests you sent
        </IconText>
        <IconText large icon="map-marker-outline">
          Addresses, access instructions and walk routes
        </IconText>
      </Card>
      <Card title="What stays">
        <IconText large icon="receipt-text-outline">
          Records of past bookings and payments. Others see “{DELETED_USER}” in place of your name.
        </IconText>
        <IconText large icon="cash-check">
          Any {isProvider ? 'payout or refund' : 'refund'} that we owe you is still paid.
        </IconText>
      </Card>
    </Screen>
  );
}
