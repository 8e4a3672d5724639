import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { ImagePickerResult } from 'expo-image-picker';
import type { ImageService } from '@/lib/photos/imageService';
import { consumeFile } from './consumeFile';
import { assertDiskSpace } from './diskSpace';
import { hasErrorCode } from './errorCodes';

/** The native modules write their own files, and fail on a full disk without naming the cause. */
const IMAGE_BYTES_ESTIMATE = 5 * 1024 * 1024;

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

function listAssetUris({ assets }: ImagePickerResult): string[] {
  return assets?.map((asset) => asset.uri) ?? [];
}

export const imageService: ImageService = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied' };
    assertDiskSpace(IMAGE_BYTES_ESTIMATE);
    try {
      const [uri] = listAssetUris(await launchCameraAsync({ mediaTypes: 'images' }));
      return uri ? { status: 'taken', uri } : { status: 'cancelled' };
    } catch (error) {
      // Android 7 to 9 also ask for storage permission as the camera opens.
      if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return { status: 'denied' };
      throw error;
    }
  },

  async pickImages({ multiple }) {
    assertDiskSpace(IMAGE_BYTES_ESTIMATE);
    return listAssetUris(
      await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: multiple,
        orderedSelection: multiple,
      }),
    );
  },

  async recoverPendingImages() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? listAssetUris(result) : [];
  },

  async encodeImage(uri, { maxSize, format, quality }) {
    assertDiskSpace(IMAGE_BYTES_ESTIMATE);
    const context = ImageManipulator.manipulate(uri, { maxWidth: maxSize, maxHeight: maxSize });
    const image = await context.renderAsync().finally(() => context.release());
    const saved = await image
      .saveAsync({ format: SAVE_FORMATS[format], compress: quality })
      .finally(() => image.release());
    return { bytes: await consumeFile(saved.uri), width: saved.width, height: saved.height };
  },

  async releaseImage(uri) {
    // Only the picker's own copy is ours to delete, never an original in the user's library.
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  },
};
