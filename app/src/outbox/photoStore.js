import { File, Paths } from 'expo-file-system';

// The picker writes to the cache directory, which the OS may purge before the upload.
const getFile = (id) => new File(Paths.document, `outbox-${id}.jpg`);

export const photoStore = {
  async savePhoto(id, uri) {
    await new File(uri).copy(getFile(id));
  },

  async getUri(id) {
    const file = getFile(id);
    return file.exists ? file.uri : null;
  },

  async removePhoto(id) {
    const file = getFile(id);
    if (file.exists) file.delete();
  },
};
