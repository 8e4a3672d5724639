import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useWrite } from '@/hooks/useWrite';
import { importLogo, updateBranding } from '@/lib/branding/branding';
import { describeError } from '@/lib/errors';

/** A replaced or removed image stays on disk for Undo, until the sweep at the next launch. */
export function useLogoActions(): { chooseLogo(): void; removeLogo(): void } {
  const services = useServices();
  const write = useWrite();
  const { showToast } = useOverlays();

  return {
    async chooseLogo() {
      try {
        const imageUri = await importLogo(services);
        if (imageUri) await write((transaction) => updateBranding(transaction, { imageUri }));
      } catch (error) {
        const message = describeError(error, 'That image could not be read. Choose a PNG or JPEG.');
        showToast({ message, isError: true });
      }
    },
    removeLogo: () =>
      write((transaction) => updateBranding(transaction, { imageUri: null }), {
        undoMessage: 'Removed the image',
      }),
  };
}
