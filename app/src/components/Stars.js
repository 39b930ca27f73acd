import { RATINGS } from '@maplehound/rules/schemas/review';
import { StyleSheet, View } from 'react-native';
import { colours } from '../styles/theme';
import { Icon } from './Icon';

/** A read-only row of five stars, of which `rating` are filled. */
export const Stars = ({ rating, size }) => (
  <View accessible role="img" aria-label={`${rating} out of 5 stars`} style={styles.stars}>
    {RATINGS.map((value) => (
      <Icon key={value} name={value <= rating ? 'star' : 'star-outline'} size={size} colour={colours.star} />
    ))}
  </View>
);

const styles = StyleSheet.create({ stars: { flexDirection: 'row' } });
