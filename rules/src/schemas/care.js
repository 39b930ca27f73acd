// Input for the care tool's search and booking forms.
import * as yup from 'yup';
import { cents, line, text } from './fields.js';

const MAX_AMOUNT_CENTS = 1_000_000_000;

export const careSearchSchema = yup.object({ query: line('The search', 254).default('') });

/** `lastActionId` is the newest agent action that the form's page showed. */
export const bookingActionSchema = yup.object({
  reason: text('The reason', 500).required('Give a reason.'),
  lastActionId: yup.number().default(0),
});

/** An absent `refundCents` means a full refund. A blank one is refused, because it could also mean no refund. */
export const agentCancelSchema = bookingActionSchema.shape({
  refundCents: cents({ max: MAX_AMOUNT_CENTS }).test(
    'blank',
    'Enter the amount to refund, or 0.',
    (value, { originalValue }) => value !== undefined || originalValue === undefined,
  ),
});

export const agentAmountSchema = bookingActionSchema.shape({
  amountCents: cents({ min: 1, max: MAX_AMOUNT_CENTS }).required('Enter the amount.'),
});
