// Erases the photos that no record references: abandoned uploads, and removed or replaced photos.
import { DAY, HOUR, later } from '@maplehound/rules/time';
import { inTransaction, prepared } from '../core/database.js';
import { workThroughDue } from '../core/sweeper.js';
import { lockProvider } from '../providers/profiles.js';

const CHECK_INTERVAL_MS = 7 * DAY;

const selectReferences = prepared(`
  select
    exists (select from messages where photo_id = :id)
      or exists (select from walk_events where photo_id = :id) as is_in_history,
    exists (select from users where photo_id = :id)
      or exists (select from dogs where photo_id = :id) as is_portrait`);

const upsertChecks = prepared(`
  insert into photo_checks (id, due_at) select distinct unnest(cast(:ids as uuid[])), cast(:dueAt as timestamptz)
  on conflict (id) do update set due_at = excluded.due_at`);

export const schedulePhotoChecks = (tx, ids) =>
  upsertChecks(tx, { ids, dueAt: later(tx.clock.now(), CHECK_INTERVAL_MS) });

/** Returns the photo ids of the live listing, the last reviewed listing and the draft. */
function getListingPhotoIds(ctx, { userId, photoIds, reviewedContent, sealedDraft }) {
  const draft = sealedDraft && ctx.secrets.unseal(sealedDraft, userId);
  return [...photoIds, ...(reviewedContent?.photoIds ?? []), ...(draft?.photos ?? []).map(({ id }) => id)];
}

async function erasePhotoIfUnused(tx, id) {
  const selectPhoto = () => tx.db('photos').where({ id });
  const photo = await selectPhoto().first('uploaderId');
  if (!photo) return;
  // A listing is written under the provider lock. Every other reference is a foreign key, which locks the photo.
  const profile = await lockProvider(tx, photo.uploaderId);
  await selectPhoto().forUpdate().first('id');

  const [{ isInHistory, isPortrait }] = await selectReferences(tx, { id });
  const isInListing = profile && getListingPhotoIds(tx, profile).includes(id);
  // A message or a walk event cannot be edited, so its photo needs no further check.
  if (isInHistory) await tx.db('photoChecks').where({ id }).delete();
  else if (isPortrait || isInListing) await schedulePhotoChecks(tx, [id]);
  else await selectPhoto().delete();
}

export const sweepUnusedPhotos = (ctx) =>
  workThroughDue(ctx, { table: 'photoChecks', column: 'dueAt', retryMs: HOUR }, (sweep, { id }) =>
    inTransaction(sweep, (tx) => erasePhotoIfUnused(tx, id)),
  );
