export const createPhoto = (number) => ({
  id: `00000000-0000-4000-8000-00000000a00${number}`,
  url: `http://api.test/photos/${number}/display`,
  thumbUrl: `http://api.test/photos/${number}/thumb`,
});

export const LISTING = {
  bio: 'I grew up with border collies and have fostered eleven dogs. I work from home, so guests always have company.',
  careDescription: 'Two long walks a day.',
  photos: [1, 2, 3].map(createPhoto),
  homeType: 'house',
  hasYard: true,
  otherPets: false,
  maxDogWeightKg: 30,
  address: '7 Brunswick Avenue',
  city: 'Toronto',
  postalCode: 'M5W 1E6',
  position: { lat: 43.66, lng: -79.4 },
  offers: {
    boarding: { active: true, rateCents: 5250, extraDogRateCents: 2000 },
    daycare: { active: false, rateCents: null, extraDogRateCents: null },
    walk: { active: true },
  },
};

export const createApproval = (status, fields) => ({
  status,
  reason: null,
  hasDraft: false,
  needsReview: false,
  ...fields,
});

export const createApplicationRoutes = (status, approvalFields) => ({
  'GET /application/status': createApproval(status, approvalFields),
  'GET /application': { status, listing: LISTING },
  'PUT /application/draft': '',
  'POST /application/submit': createApproval('pending'),
  'PUT /application/listing': createApproval(status, approvalFields),
});

export const APPLICATION_ROUTES = createApplicationRoutes('approved');
