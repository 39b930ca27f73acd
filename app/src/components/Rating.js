import { countOf } from '@maplehound/rules/format';
import { colours } from '../styles/theme';
import { IconText } from './IconText';

/**
 * Renders "4.9 (31)", "4.9 (31 reviews)" if `isVerbose`, or "New" when `rating` is null. `suffix` is appended
 * after a separator.
 */
export function Rating({ rating, reviewCount, suffix, isVerbose }) {
  const countText = isVerbose ? countOf(reviewCount, 'review') : reviewCount;
  const ratingText = rating === null ? 'New' : `${rating.toFixed(1)} (${countText})`;
  return (
    <IconText icon="star" iconColour={colours.star}>
      {suffix ? `${ratingText} · ${suffix}` : ratingText}
    </IconText>
  );
}
