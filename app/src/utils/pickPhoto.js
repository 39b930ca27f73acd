import { PHOTO_DISPLAY_PX } from '@maplehound/rules/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

async function compressPhoto({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_DISPLAY_PX)
    context.resize(width > height ? { width: PHOTO_DISPLAY_PX } : { height: PHOTO_DISPLAY_PX });
  const image = await context.renderAsync();
  const savedImage = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  // Each holds a native bitmap, which would otherwise stay in memory until garbage collection.
  context.release();
  image.release();
  return savedImage.uri;
}

/** Opens the system picker. Resolves to the URIs of up to `maxCount` compressed photos, or [] if cancelled. */
export async function pickPhotos({ maxCount = 1, preferCamera = false } = {}) {
  const hasCamera = preferCamera && (await ImagePicker.requestCameraPermissionsAsync()).granted;
  const launchPicker = hasCamera ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  try {
    const { assets } = await launchPicker({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    // Sequential, because 12 decoded camera photos exceed a small phone's memory.
    const uris = [];
    for (const asset of assets?.slice(0, maxCount) ?? []) uris.push(await compressPhoto(asset));
    return uris;
  } catch (cause) {
    throw new Error('That file isn’t a picture that we can read. Try another photo.', { cause });
  }
}
