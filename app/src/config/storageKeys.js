// Every key that the app writes on the device. Changing a value's shape needs a new version here, and a
// migration from the previous version.
export const CLOCK_OFFSET_KEY = 'clock.v1';
export const TRACKED_WALK_KEY = 'walk.v1';
export const getQueryCacheKey = (userId) => `cache.v1.${userId}`;
export const getRoleKey = (userId) => `role.v1.${userId}`;
export const getOutboxKeyPrefix = (userId) => `outbox.v1.${userId}.`;

// These keys are in the secure store.
export const SESSION_KEY = 'session.v1';
export const ACCESS_INDEX_KEY = 'access.v1';
export const getAccessEntryKey = (bookingId) => `access.v1.${bookingId}`;
