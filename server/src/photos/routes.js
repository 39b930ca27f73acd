import { promisify } from 'node:util';
import { MAX_PHOTO_BYTES } from '@maplehound/rules/limits';
import { id } from '@maplehound/rules/schemas/fields';
import multer from 'multer';
import * as yup from 'yup';
import { invalid, notFound, tooLarge } from '../core/errors.js';
import { validate } from '../core/validate.js';
import { linkLifetime, photoLinks } from './links.js';
import { readPhoto, savePhoto } from './photos.js';

const FORM_OVERHEAD_BYTES = 10_000;
const uploadSchema = yup.object({ id: id() });
const readForm = promisify(
  multer({ limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 5, fieldSize: 100 } }).single('photo'),
);

const photoTooLarge = () => tooLarge(`A photo can be up to ${MAX_PHOTO_BYTES / 1e6} MB.`);
const noPhoto = () => invalid({ photo: 'Send one picture, in a form field called “photo”.' });

async function receivePhoto(request, response) {
  if (request.headers['content-length'] > MAX_PHOTO_BYTES + FORM_OVERHEAD_BYTES) throw photoTooLarge();
  await readForm(request, response).catch((error) => {
    throw error.code === 'LIMIT_FILE_SIZE' ? photoTooLarge() : noPhoto();
  });
  if (!request.file?.size) throw noPhoto();
  return { bytes: request.file.buffer, ...validate(uploadSchema, request.body) };
}

const sendPhoto = (size) => ({
  access: 'public',
  async run(ctx, { params, request, response }) {
    const lifetime = linkLifetime(ctx, params.id, request.query);
    const bytes = lifetime > 0 && (await readPhoto(ctx, params.id, size));
    if (!bytes) throw notFound('photo');
    response
      .set('Cache-Control', `private, immutable, max-age=${Math.floor(lifetime / 1000)}`)
      .set('Cross-Origin-Resource-Policy', 'cross-origin')
      .type('jpeg')
      .send(bytes);
  },
});

export const photoRoutes = {
  'POST /photos': {
    access: 'user',
    status: 201,
    async run(ctx, { user, request, response }) {
      await ctx.spend('uploads', user.id);
      const upload = await receivePhoto(request, response);
      return photoLinks(ctx, await savePhoto(ctx, user.id, upload.bytes, upload.id));
    },
  },
  'GET /photos/:id/display': sendPhoto('display'),
  'GET /photos/:id/thumb': sendPhoto('thumb'),
};
