import type { EncodeOptions, ImageService } from '@/lib/photos/imageService';
import { devOptions } from '../options';
import { chooseFiles } from './chooseFiles';

export async function encodeScaledImage(
  source: ImageBitmap | OffscreenCanvas,
  { maxSize, format, quality }: EncodeOptions,
): Promise<{ blob: Blob; width: number; height: number }> {
  const scale = Math.min(1, maxSize / Math.max(source.width, source.height));
  const width = Math.max(1, Math.round(source.width * scale));
  const height = Math.max(1, Math.round(source.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d', { willReadFrequently: true })?.drawImage(source, 0, 0, width, height);
  return { blob: await canvas.convertToBlob({ type: `image/${format}`, quality }), width, height };
}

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

  async encodeImage(uri, options) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const { blob, ...size } = await encodeScaledImage(bitmap, options).finally(() =>
      bitmap.close(),
    );
    return { bytes: new Uint8Array(await blob.arrayBuffer()), ...size };
  },

  releaseImage: async (uri) => URL.revokeObjectURL(uri),
};
