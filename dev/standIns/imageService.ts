import type { ImageService } from '@/lib/photos/imageService';
import { devOptions } from '../options';
import { chooseFiles } from './chooseFiles';

export const imageService: ImageService = {
  async takePhoto() {
    if (devOptions.isCameraDenied) return { status: 'denied' };
    const [file] = await chooseFiles({ accept: 'image/*', capture: 'environment' });
    return file ? { status: 'taken', uri: URL.createObjectURL(file) } : { status: 'cancelled' };
  },

  async pickImages({ multiple }) {
    const files = await chooseFiles({ accept: 'image/*', multiple });
    return files.map((file) => URL.createObjectURL(file));
  },

  // A browser never kills the page behind its file chooser.
  recoverPendingImages: async () => [],

  async encodeImage(uri, { maxSize, format, quality }) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const scale = Math.min(1, maxSize / Math.max(bitmap.width, bitmap.height));
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
    return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height };
  },

  releaseImage: async (uri) => URL.revokeObjectURL(uri),
};
