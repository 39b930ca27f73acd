import { del, get, set } from 'idb-keyval';

const objectUrls = new Map();

export const photoStore = {
  async savePhoto(id, uri) {
    const response = await fetch(uri);
    await set(id, await response.blob());
  },

  async getUri(id) {
    const blob = await get(id);
    if (!blob) return null;
    if (!objectUrls.has(id)) objectUrls.set(id, URL.createObjectURL(blob));
    return objectUrls.get(id);
  },

  async removePhoto(id) {
    await del(id);
    URL.revokeObjectURL(objectUrls.get(id));
    objectUrls.delete(id);
  },
};
