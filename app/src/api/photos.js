import { MINUTE } from '@maplehound/rules/time';
import { Platform } from 'react-native';

/** Options other than `id` go to axios, such as `onUploadProgress`. */
export async function uploadPhoto(http, uri, { id, ...options } = {}) {
  const form = new FormData();
  if (id) form.append('id', id);
  // React Native streams the file from `uri`. A browser needs a Blob.
  form.append(
    'photo',
    Platform.OS === 'web' ? await (await fetch(uri)).blob() : { uri, name: 'photo.jpg', type: 'image/jpeg' },
  );
  return http.post('/photos', form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: 2 * MINUTE,
    ...options,
  });
}
