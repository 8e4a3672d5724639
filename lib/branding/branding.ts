import type { Transaction } from '@/lib/db/repository';
import type { Row } from '@/lib/db/tables';
import type { EncodeOptions } from '@/lib/photos/imageService';
import type { Services } from '@/lib/services';

export type Branding = Row<'brandingHeaders'>;

export const EMPTY_BRANDING: Branding = { id: 'branding', imageUri: null, text: null };

/** PNG keeps a logo's transparency and sharp edges. */
export const LOGO_ENCODING: EncodeOptions = { maxSize: 800, format: 'png', quality: 1 };

export async function updateBranding(
  transaction: Transaction,
  patch: Partial<Branding>,
): Promise<void> {
  const [stored = EMPTY_BRANDING] = await transaction.listRows('brandingHeaders');
  await transaction.saveRows('brandingHeaders', [{ ...stored, ...patch }]);
}

/** Stores a picture from the library and returns its file name, or null if the user cancels. */
export async function importLogo({ images, files, createId }: Services): Promise<string | null> {
  const [uri] = await images.pickImages({ multiple: false });
  if (!uri) return null;
  const { bytes } = await images.encodeImage(uri, LOGO_ENCODING);
  const fileName = `${createId()}.png`;
  await files.save(fileName, bytes);
  return fileName;
}
