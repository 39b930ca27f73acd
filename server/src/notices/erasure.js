/** Other users' notices refer to `userId` by id only, so they need no change. */
export const eraseUserNotices = (tx, userId) => tx.db('notices').where({ userId }).delete();
