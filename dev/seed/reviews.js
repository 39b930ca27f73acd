import { firstName } from '@maplehound/rules/names';
import { pickCyclic } from './pictures.js';
import { REVIEWS } from './sampleData.js';

export function seedReview({ owner, sitter, stay, variant }) {
  const { rating, text: template } = pickCyclic(REVIEWS, variant);
  const text = template
    .replace('{dog}', owner.dogs[0].name)
    .replace('{sitter}', firstName(sitter.displayName));
  return owner.ok.post('/reviews', { bookingId: stay.id, rating, text });
}
