import { ticketSchema } from '@maplehound/rules/schemas/ticket';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { FormError } from '../../components/forms/FormError';
import { FormField } from '../../components/forms/FormField';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/Screen';
import { Strip } from '../../components/Strip';
import { useShowToast } from '../../context/ToastHost';
import { createSubmitHandler, useSchemaForm, useUnsavedChangesGuard } from '../../hooks/forms';
import { useCreateTicket, useTicketBookings } from '../../hooks/tickets';
import { BookingPicker } from './BookingPicker';

export function NewTicketScreen({ navigation, route }) {
  const initialBookingId = route.params?.bookingId;
  const bookingsQuery = useTicketBookings(initialBookingId);
  const createTicket = useCreateTicket();
  const showToast = useShowToast();
  const form = useSchemaForm(ticketSchema, { bookingId: initialBookingId ?? null, body: '' });
  const { field: bookingField, fieldState } = useController({ control: form.control, name: 'bookingId' });
  const disableGuard = useUnsavedChangesGuard(Boolean(form.formState.dirtyFields.body));

  const submitTicket = createSubmitHandler(form, async (ticket) => {
    await createTicket.mutateAsync(ticket);
    disableGuard();
    showToast('Sent. We’ll answer here and by email.');
    navigation.popTo('Support');
  });
  const openEmergency = () => navigation.navigate('Emergency');

  const footer = (
    <>
      <FormError form={form} />
      <Button icon="send-outline" label="Send" busy={form.formState.isSubmitting} onPress={submitTicket} />
    </>
  );
  return (
    <Screen title="Contact support" footer={footer}>
      <FormField label="What is it about?" error={fieldState.error?.message}>
        <BookingPicker
          isOptional
          bookings={bookingsQuery.data}
          selectedId={bookingField.value}
          onSelect={bookingField.onChange}
        />
      </FormField>
      <TextField
        multiline
        form={form}
        name="body"
        label="Your message"
        placeholder="Tell us what happened and how we can help."
        hint="We answer in the app and by email."
        style={styles.message}
      />
      <Strip tone="warning" actions={[{ label: 'Emergency', onPress: openEmergency }]}>
        Is a dog hurt, lost or unsafe?
      </Strip>
    </Screen>
  );
}

const styles = StyleSheet.create({ message: { minHeight: 160 } });
