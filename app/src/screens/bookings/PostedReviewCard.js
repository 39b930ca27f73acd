import { firstName } from '@maplehound/rules/names';
import { Card } from '../../components/Card';
import { StarRow } from '../../components/StarRow';
import { Text } from '../../components/Text';

export const PostedReviewCard = ({ booking: { side, other, review } }) => (
  <Card title={side === 'owner' ? 'Your review' : `Review from ${firstName(other.name)}`}>
    <StarRow rating={review.rating} />
    {review.text !== '' && <Text>{review.text}</Text>}
  </Card>
);
