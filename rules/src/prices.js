import BigNumber from 'bignumber.js';
import { daysBetween } from './time.js';

const FEE_RATE = '0.1';

const toCents = (amount) => amount.integerValue(BigNumber.ROUND_HALF_UP).toNumber();
const feeOn = (cents) => toCents(new BigNumber(cents).times(FEE_RATE));

export const withFee = (cents) => cents + feeOn(cents);

/** Nights for boarding; days, counting both ends, for daycare. */
export const stayUnits = ({ serviceType, startDate, endDate }) =>
  daysBetween(startDate, endDate) + (serviceType === 'daycare' ? 1 : 0);

export const walkRate = (city, durationMinutes) =>
  durationMinutes === 30 ? city.shortWalkCents : city.longWalkCents;

/** The one pricing path. A walk is one unit with no extra-dog rate. `taxRate` is an exact decimal string. */
export function priceOf({ units, dogCount, rateCents, extraDogRateCents, taxRate }) {
  const subtotalCents = units * (rateCents + (dogCount - 1) * extraDogRateCents);
  const feeCents = feeOn(subtotalCents);
  const taxCents = toCents(new BigNumber(subtotalCents + feeCents).times(taxRate));
  return { subtotalCents, feeCents, taxCents, totalCents: subtotalCents + feeCents + taxCents };
}

/** The subtotal, less the share of the total that goes back to the owner. */
export const providerEarnings = ({ subtotalCents, totalCents, refundDueCents }) =>
  toCents(new BigNumber(subtotalCents).times(totalCents - refundDueCents).div(totalCents));
