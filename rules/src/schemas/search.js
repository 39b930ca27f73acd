import * as yup from 'yup';
import { stayQuoteSchema } from './booking.js';
import { cents, latitude, longitude, typedString } from './fields.js';

export const DEFAULT_RADIUS_KM = 25;
export const MAX_RADIUS_KM = 100;
export const MAX_MAP_PINS = 200;
/** A sitter accepts large dogs if `maxDogWeightKg` is at least this. */
export const LARGE_DOG_KG = 25;
export const MAX_RATE_FILTER_CENTS = 1_000_000;

const RADIUS_MESSAGE = `The distance can be 1 to ${MAX_RADIUS_KM} km.`;
const stayFields = stayQuoteSchema.fields;

/** Makes `field` optional, unless the sibling field `siblingName` has a value. */
const requireWithSibling = (field, siblingName, message) =>
  field
    .notRequired()
    .test('pair', message, (value, { parent }) => value != null || parent[siblingName] == null);

const createRateRangeFields = (rateField) => ({
  minRateCents: rateField,
  maxRateCents: rateField.test(
    'order',
    'The highest price can’t be below the lowest.',
    (maxRateCents, { parent }) => !(maxRateCents < parent.minRateCents),
  ),
});

/** The service and optional dates that a search hands to the profile and the request form. */
export const staySelectionSchema = yup.object({
  serviceType: stayFields.serviceType.default('boarding'),
  startDate: requireWithSibling(stayFields.startDate, 'endDate', 'Choose the drop-off day.'),
  endDate: requireWithSibling(stayFields.endDate, 'startDate', 'Choose the pick-up day.'),
});

/** The filter form, where a rate is text in dollars. */
export const searchFilterSchema = staySelectionSchema.shape({
  ...createRateRangeFields(cents({ max: MAX_RATE_FILTER_CENTS })),
  acceptsLargeDogs: yup.boolean().default(false),
  hasYard: yup.boolean().default(false),
  noOtherPets: yup.boolean().default(false),
  radiusKm: yup.number().min(1, RADIUS_MESSAGE).max(MAX_RADIUS_KM, RADIUS_MESSAGE).default(DEFAULT_RADIUS_KM),
});

/** The query string, where a rate is in cents. Without `lat` and `lng`, the centre is the owner's city. */
export const searchQuerySchema = searchFilterSchema.shape({
  ...createRateRangeFields(yup.number().integer().min(0).max(MAX_RATE_FILTER_CENTS)),
  lat: requireWithSibling(latitude(), 'lng', 'lat is required with lng.'),
  lng: requireWithSibling(longitude(), 'lat', 'lng is required with lat.'),
  sort: typedString().oneOf(['distance', 'rating']).default('distance'),
  cursor: typedString(),
});
