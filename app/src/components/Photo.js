import { Image } from 'expo-image';
import { colours } from '../styles/theme';

/** Renders `{ id, url, thumbUrl }`. The signed URLs change daily, so `cacheKey` uses the id. */
export function Photo({ photo, full, label = '', fit = 'cover', style }) {
  const source = { uri: full ? photo.url : photo.thumbUrl, cacheKey: `${photo.id}${full ? '' : '-thumb'}` };
  return (
    <Image
      source={source}
      accessibilityLabel={label}
      accessible={Boolean(label)}
      contentFit={fit}
      style={[fit === 'cover' && { backgroundColor: colours.stone }, style]}
    />
  );
}
