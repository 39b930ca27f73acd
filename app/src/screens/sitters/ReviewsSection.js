import { firstName } from '@maplehound/rules/names';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NextPageStatus } from '../../components/PagedList';
import { QueryState } from '../../components/QueryState';
import { useSitterReviews } from '../../hooks/sitters';
import { ReviewTile } from './ReviewTile';

export function ReviewsSection({ sitter }) {
  const reviewsQuery = useSitterReviews(sitter.id);
  const { hasNextPage, fetchStatus, isFetchNextPageError, fetchNextPage } = reviewsQuery;
  const canLoadMore = hasNextPage && fetchStatus === 'idle' && !isFetchNextPageError;

  return (
    <QueryState query={reviewsQuery}>
      {(reviews) => (
        <>
          {reviews.length === 0 && (
            <EmptyState
              icon="star-outline"
              title="No reviews yet"
              text={`Our care team has vetted ${firstName(sitter.name)}. Send a message to get to know them.`}
            />
          )}
          {reviews.map((review) => (
            <ReviewTile key={review.id} review={review} />
          ))}
          <NextPageStatus query={reviewsQuery} />
          {canLoadMore && <Button kind="outlined" label="Show more reviews" onPress={fetchNextPage} />}
        </>
      )}
    </QueryState>
  );
}
