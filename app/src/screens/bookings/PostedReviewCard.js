import { firstName } from '@maplehound/rules/names';
import { RATINGS } from '@maplehound/rules/schemas/review';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { colours } from '../../styles/theme';

export function PostedReviewCard({ booking }) {
  const { rating, text } = booking.review;
  return (
    <Card title={booking.side === 'owner' ? 'Your review' : `Review from ${firstName(booking.other.name)}`}>
      <View accessible role="img" aria-label={`${rating} out of 5 stars`} style={styles.stars}>
        {RATINGS.map((value) => (
          <Icon key={value} name={value <= rating ? 'star' : 'star-outline'} colour={colours.star} />
        ))}
      </View>
      {text !== '' && <Text>{text}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({ stars: { flexDirection: 'row' } });
