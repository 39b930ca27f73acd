import { datesInRange } from '@maplehound/rules/time';

const PHOTO = {
  id: '00000000-0000-4000-8000-000000000020',
  url: 'http://api.test/photo.jpg',
  thumbUrl: 'http://api.test/thumb.jpg',
};

export const SITTER = {
  id: '00000000-0000-4000-8000-000000000002',
  name: 'Amélie T.',
  photo: PHOTO,
  city: 'Toronto',
  bio: 'I work from home and have a fenced garden.',
  careDescription: 'Two long walks a day.',
  homeType: 'house',
  hasYard: true,
  otherPets: false,
  maxDogWeightKg: 40,
  rating: 4.9,
  reviewCount: 31,
  lat: 43.66,
  lng: -79.39,
  photos: [PHOTO],
  offers: [{ type: 'boarding', rateCents: 5000, extraDogRateCents: 2000 }],
};

const SEARCH_RESULTS = [
  { ...SITTER, cover: PHOTO, rateCents: 5000, distanceM: 800 },
  {
    ...SITTER,
    id: '00000000-0000-4000-8000-000000000003',
    name: 'Raj S.',
    lat: 43.7,
    rating: null,
    reviewCount: 0,
    cover: PHOTO,
    rateCents: 4000,
    distanceM: 5200,
  },
];

export const REVIEW = {
  id: '00000000-0000-4000-8000-000000000021',
  rating: 5,
  text: 'Biscuit came home happy.',
  serviceType: 'boarding',
  createdAt: '2026-12-20T10:00:00-05:00',
  author: { name: 'Isla M.', photo: null },
};

export const SITTER_ROUTES = {
  'GET /providers/search/pins': {
    items: SEARCH_RESULTS.map(({ id, lat, lng, rateCents }) => ({ id, lat, lng, rateCents })),
    isTruncated: false,
  },
  [`GET /providers/${SITTER.id}/reviews`]: { items: [REVIEW], nextCursor: null },
  'GET /providers/search': { items: SEARCH_RESULTS, nextCursor: null },
  [`GET /providers/${SITTER.id}`]: SITTER,
  [`GET /providers/${SITTER.id}/availability`]: {
    from: '2027-01-08',
    to: '2028-01-08',
    open: datesInRange('2027-06-01', '2027-06-10'),
  },
};
