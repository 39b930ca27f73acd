import { formatMoney } from '@maplehound/rules/format';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useCreateBooking, useFetchQuote } from '../../hooks/bookings';
import { useCards } from '../../hooks/cards';
import { useUnsavedChangesGuard } from '../../hooks/forms';
import { ReviewStep } from './ReviewStep';

/**
 * The quote and payment of a request wizard. `kind` is 'stay' or 'walk'. Returns `loadQuote`, the `onNext` of
 * the step before the review, and the `reviewStep` itself.
 */
export function useCheckout({ kind, form, sitter }) {
  const navigation = useNavigation();
  const fetchQuote = useFetchQuote(kind);
  const createBooking = useCreateBooking(kind);
  const cardsQuery = useCards();
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);
  const [quote, setQuote] = useState(null);
  // The idempotency key. It is reused on retries, so that a lost response cannot cause a second hold.
  const [bookingId, setBookingId] = useState(randomUUID);

  async function loadQuote(values) {
    setQuote(await fetchQuote.mutateAsync(values));
  }

  async function submitRequest(values) {
    try {
      await createBooking.mutateAsync({
        ...values,
        id: bookingId,
        expectedTotalCents: quote.price.totalCents,
      });
    } catch (error) {
      // A declined hold is final for its id.
      if (error.code === 'card_declined') setBookingId(randomUUID());
      if (error.code === 'price_changed') setQuote(error.body.quote);
      throw error;
    }
    disableGuard();
    const [tabsRoute] = navigation.getState().routes;
    navigation.reset({ index: 1, routes: [tabsRoute, { name: 'Booking', params: { id: bookingId } }] });
  }

  const reviewStep = {
    label: 'Review',
    fields: ['cardId'],
    content: quote && <ReviewStep form={form} quote={quote} sitter={sitter} />,
    buttonLabel: quote && `Request and hold ${formatMoney(quote.price.totalCents)}`,
    // Until the cards load, there is no card field to show a validation error on.
    isDisabled: !cardsQuery.data,
    onNext: submitRequest,
  };
  return { loadQuote, reviewStep };
}
