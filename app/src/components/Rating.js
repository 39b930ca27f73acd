import { colours } from '../styles/theme';
import { IconText } from './IconText';

/** Renders "4.9 (31)", or "New" when `rating` is null. `suffix` is appended after a separator. */
export function Rating({ rating, reviewCount, suffix }) {
  const ratingText = rating === null ? 'New' : `${rating.toFixed(1)} (${reviewCount})`;
  return (
    <IconText icon="star" iconColour={colours.star}>
      {suffix ? `${ratingText} · ${suffix}` : ratingText}
    </IconText>
  );
}
