import { MAX_LISTING_PHOTOS } from '@maplehound/rules/schemas/application';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { uploadPhoto } from '../../api/photos';
import { useRuntime } from '../../context/runtime';
import { pickPhotos } from '../../utils/pickPhoto';
import { createSerialQueue } from '../../utils/serialQueue';

/**
 * Uploads picked photos in order, and appends each to the `photos` field of `form`. `items` are the unfinished
 * uploads, each `{ id, uri, progress, errorMessage }`.
 */
export function usePhotoUploads(form) {
  const { http } = useRuntime();
  const [items, setItems] = useState([]);
  const [isPicking, setIsPicking] = useState(false);
  const [runSerially] = useState(createSerialQueue);

  const updateItem = (id, changes) =>
    setItems((current) => current.map((item) => (item.id === id ? { ...item, ...changes } : item)));
  const removeUpload = (id) => setItems((current) => current.filter((item) => item.id !== id));

  async function startUpload({ id, uri }) {
    updateItem(id, { progress: 0, errorMessage: null });
    const onUploadProgress = ({ progress = 0 }) => updateItem(id, { progress: Math.min(progress, 1) });
    try {
      const photo = await runSerially(() => uploadPhoto(http, uri, { id, onUploadProgress }));
      form.setValue('photos', [...form.getValues('photos'), photo], { shouldDirty: true });
      removeUpload(id);
    } catch (error) {
      updateItem(id, { errorMessage: error.message });
    }
  }

  async function addPhotos() {
    form.clearErrors('photos');
    setIsPicking(true);
    try {
      const uris = await pickPhotos({
        maxCount: MAX_LISTING_PHOTOS - form.getValues('photos').length - items.length,
      });
      const newItems = uris.map((uri) => ({ id: randomUUID(), uri, progress: 0 }));
      setItems((current) => [...current, ...newItems]);
      newItems.forEach(startUpload);
    } catch (error) {
      form.setError('photos', { message: error.message });
    } finally {
      setIsPicking(false);
    }
  }

  const isBusy = isPicking || items.some(({ errorMessage }) => !errorMessage);
  return { items, isPicking, isBusy, addPhotos, startUpload, removeUpload };
}
