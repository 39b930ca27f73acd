/** The ratings remain, so that deleting an account does not change a provider's average. */
export const eraseReviewTexts = (tx, authorId) => tx.db('reviews').where({ authorId }).update({ text: '' });
