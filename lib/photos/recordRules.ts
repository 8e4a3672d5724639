import { z } from 'zod';

const fileName = z.string().regex(/^[\w-]+\.jpg$/, 'Use a JPEG file name with no folder.');
const pixelCount = z.number().int().positive();

export const photoRules = z.object({
  localUri: fileName,
  thumbnailUri: fileName,
  takenAt: z.iso.datetime(),
  width: pixelCount,
  height: pixelCount,
});
