import { firstName } from '@maplehound/rules/names';
import { pickCyclic } from './pictures.js';
import { REVIEWS } from './sampleData.js';

export async function seedReview({ db, clock }, { owner, sitter, stay, variant }) {
  const { rating, text: template } = pickCyclic(REVIEWS, variant);
  const text = template
    .replace('{dog}', owner.dogs[0].name)
    .replace('{sitter}', firstName(sitter.displayName));
  await db('reviews').insert({
    bookingId: stay.id,
    providerId: sitter.id,
    authorId: owner.id,
    rating,
    text,
    createdAt: clock.now(),
  });
  const [summary] = await db('reviews')
    .where({ providerId: sitter.id })
    .avg('rating as rating')
    .count('* as reviewCount');
  await db('providerProfiles').where({ userId: sitter.id }).update(summary);
}
