import { isWalk } from '@maplehound/rules/bookingStates';
import { countOf, formatMoney, formatRate } from '@maplehound/rules/format';
import { SERVICES } from '@maplehound/rules/words';
import { View } from 'react-native';
import { ValueRow } from '../../components/ValueRow';
import { layout } from '../../styles/layout';

/** Returns, for example, "3 nights × ($50 + $20 extra dog)". */
export function formatSubtotalFormula(booking) {
  if (isWalk(booking)) return `${booking.durationMinutes} minute walk`;
  const { units, dogCount, rateCents, extraDogRateCents } = booking.price;
  const quantity = countOf(units, SERVICES[booking.serviceType].unit);
  if (dogCount === 1) return `${quantity} × ${formatRate(rateCents)}`;
  const extraDogs =
    dogCount === 2
      ? `${formatRate(extraDogRateCents)} extra dog`
      : `${dogCount - 1} × ${formatRate(extraDogRateCents)} extra dogs`;
  return `${quantity} × (${formatRate(rateCents)} + ${extraDogs})`;
}

/** `booking` is a booking or a quote. */
export function PriceRows({ booking }) {
  const { price } = booking;
  return (
    <>
      <ValueRow
        label="Subtotal"
        detail={formatSubtotalFormula(booking)}
        value={formatMoney(price.subtotalCents)}
      />
      <ValueRow label="Service fee" value={formatMoney(price.feeCents)} />
      <ValueRow label={price.taxName} value={formatMoney(price.taxCents)} />
      <View style={layout.divider} />
      <ValueRow isTotal label="Total" value={formatMoney(price.totalCents)} />
    </>
  );
}
