import * as yup from 'yup';
import { metresBetween } from '../geo.js';
import { profileSchema } from './account.js';
import { cents, choice, id, latitude, line, longitude, text, weightKg } from './fields.js';

export const MIN_BIO_LENGTH = 100;
export const MAX_BIO_LENGTH = 2000;
export const MIN_LISTING_PHOTOS = 3;
export const MAX_LISTING_PHOTOS = 12;
export const MAX_DRAFT_TEXT_LENGTH = 10_000;
const MAX_CITY_DISTANCE_KM = 50;
const MIN_RATE_CENTS = 500;
const MAX_RATE_CENTS = 50_000;

/** The approval statuses in which the application is a draft that can be submitted. */
export const DRAFT_STATUSES = ['draft', 'rejected'];

export const HOME_TYPE_LABELS = { house: 'House', apartment: 'Apartment', other: 'Other' };

/** Returns a user-facing message if `position` is too far from the centre of `city`, or else null. */
export const getPositionError = (position, city) =>
  metresBetween(position, city) > MAX_CITY_DISTANCE_KM * 1000
    ? `That spot is more than ${MAX_CITY_DISTANCE_KM} km from ${city.city}. Set it again, or change your city.`
    : null;

const createPhotoListSchema = () =>
  yup
    .array(yup.object({ id: id().required() }).required())
    .max(MAX_LISTING_PHOTOS, `You can have up to ${MAX_LISTING_PHOTOS} photos.`)
    .test(
      'unique',
      'Each photo can be added only once.',
      (photos) => !photos || new Set(photos.map((photo) => photo?.id)).size === photos.length,
    );

const createPositionSchema = () =>
  yup.object({ lat: latitude().required(), lng: longitude().required() }).nullable().default(null);

const offerSchema = yup.object({ active: yup.boolean().default(false) });

// The form hides the rates of an inactive offer, so they are not validated.
const requireWhenActive = (schema) =>
  yup.mixed().when('active', ([active]) => (active ? schema : yup.mixed().nullable().strip()));

const stayOfferSchema = offerSchema.shape({
  rateCents: requireWhenActive(
    cents({ min: MIN_RATE_CENTS, max: MAX_RATE_CENTS }).required('Enter your rate.'),
  ),
  extraDogRateCents: requireWhenActive(cents({ max: MAX_RATE_CENTS }).default(0)),
});

export const listingSchema = profileSchema.pick(['city', 'postalCode']).shape({
  bio: text('Your bio', MAX_BIO_LENGTH).test(
    'min',
    `Write at least ${MIN_BIO_LENGTH} characters about yourself.`,
    (bio) => [...(bio ?? '')].length >= MIN_BIO_LENGTH,
  ),
  careDescription: text('The description', MAX_BIO_LENGTH).required('Describe the care that you give.'),
  photos: createPhotoListSchema()
    .default([])
    .min(MIN_LISTING_PHOTOS, `Add at least ${MIN_LISTING_PHOTOS} photos.`),
  homeType: choice(Object.keys(HOME_TYPE_LABELS), 'Choose your type of home.'),
  hasYard: yup.boolean().required('Say whether you have a yard.'),
  otherPets: yup.boolean().required('Say whether other pets live with you.'),
  maxDogWeightKg: weightKg().required('Enter the heaviest dog that you’ll take.'),
  address: line('The address', 200).required('Enter your street address.'),
  position: createPositionSchema().required('Set where your home is.'),
  offers: yup
    .object({ boarding: stayOfferSchema, daycare: stayOfferSchema, walk: offerSchema })
    .test('active', 'Choose at least one service.', (offers) =>
      Object.values(offers).some((offer) => offer?.active),
    ),
});

const createConsentSchema = (message) => yup.boolean().required(message).isTrue(message);

export const applicationSchema = listingSchema.shape({
  idConsent: createConsentSchema('We need your consent to verify your ID.'),
  backgroundConsent: createConsentSchema('We need your consent to run a background check.'),
});

const createDraftTextSchema = () =>
  yup.string().strict().max(MAX_DRAFT_TEXT_LENGTH, 'A draft can have up to ${max} characters in a field.');
const createDraftNumberSchema = () =>
  yup.lazy((value) => (typeof value === 'number' ? yup.number() : createDraftTextSchema().nullable()));
const draftOfferSchema = offerSchema.shape({
  rateCents: createDraftNumberSchema(),
  extraDogRateCents: createDraftNumberSchema(),
});

/** The fields of `listingSchema` as typed. Only types and sizes are checked. */
export const draftSchema = yup.object({
  bio: createDraftTextSchema(),
  careDescription: createDraftTextSchema(),
  photos: createPhotoListSchema(),
  homeType: createDraftTextSchema().nullable(),
  hasYard: yup.boolean().nullable(),
  otherPets: yup.boolean().nullable(),
  maxDogWeightKg: createDraftNumberSchema(),
  address: createDraftTextSchema(),
  city: createDraftTextSchema(),
  postalCode: createDraftTextSchema(),
  position: createPositionSchema().default(undefined),
  offers: yup
    .object({ boarding: draftOfferSchema, daycare: draftOfferSchema, walk: offerSchema })
    .default(undefined),
});
