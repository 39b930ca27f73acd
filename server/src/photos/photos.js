import { randomUUID } from 'node:crypto';
import { MAX_PHOTO_PIXELS, PHOTO_DISPLAY_PX } from '@maplehound/rules/limits';
import sharp from 'sharp';
import { lockUser } from '../accounts/users.js';
import { inTransaction, prepared } from '../core/database.js';
import { createMissingPhotoError, invalid } from '../core/errors.js';
import { schedulePhotoChecks } from './cleanup.js';

const THUMB_PX = 480;

// Only the decoders for photographs. SVG in particular can be made to draw for minutes.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Heif', 'Nsgif'].map((format) => `VipsForeignLoad${format}Buffer`),
});
// No upload is seen twice.
sharp.cache(false);

/** Turns the picture upright, and keeps none of its tags. */
const reencode = (bytes, size) =>
  sharp(bytes, { limitInputPixels: MAX_PHOTO_PIXELS, autoOrient: true, failOn: 'error' })
    .resize(size, size, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();

function explainUnreadable(error) {
  throw invalid({
    photo: /pixel limit/.test(error.message)
      ? `A photo can have up to ${MAX_PHOTO_PIXELS / 1e6} megapixels.`
      : 'That file isn’t a picture that we can read. Use a JPEG, PNG or WebP photo.',
  });
}

/** Sending the same id again keeps the first picture, so a queued upload can be retried. */
export async function savePhoto(ctx, uploaderId, bytes, id = randomUUID()) {
  const display = await reencode(bytes, PHOTO_DISPLAY_PX).catch(explainUnreadable);
  const thumb = await reencode(display, THUMB_PX);
  await inTransaction(ctx, async (tx) => {
    // Rejects if the account was deleted during the upload.
    await lockUser(tx, uploaderId);
    await tx
      .db('photos')
      .insert({ id, uploaderId, display, thumb, createdAt: tx.clock.now() })
      .onConflict('id')
      .ignore();
    await requireOwnPhotos(tx, uploaderId, { id });
    await schedulePhotoChecks(tx, [id]);
  });
  return id;
}

const selectBytes = {
  display: prepared('select display as bytes from photos where id = :id'),
  thumb: prepared('select thumb as bytes from photos where id = :id'),
};

export const readPhoto = async (ctx, id, size) => (await selectBytes[size](ctx, { id }))[0]?.bytes;

/** Only the uploader can attach a photo. `fields` maps a field's name to its id or ids, which may be absent. */
export async function requireOwnPhotos(ctx, uploaderId, fields) {
  for (const [field, value] of Object.entries(fields)) {
    const ids = [...new Set([value ?? []].flat())];
    const found =
      ids.length > 0 ? await ctx.db('photos').where({ uploaderId }).whereIn('id', ids).pluck('id') : [];
    if (found.length < ids.length) throw createMissingPhotoError(field);
  }
}

export const eraseUserPhotos = (tx, uploaderId) => tx.db('photos').where({ uploaderId }).delete();
