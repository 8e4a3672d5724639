import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/useServices';
import type { Photo } from '@/lib/photos/photo';

/** How many photos either side are ready. Quick swipes pass several before `index` changes. */
const PRELOAD_COUNT = 8;

/**
 * Resolves the full-size URIs around `index`, so that opening one of 500 photos does not wait for
 * them all. The result maps a photo id to its URI, or to null when its file is missing.
 */
export function useNearbyPhotoUris(
  photos: readonly Photo[],
  index: number,
): ReadonlyMap<string, string | null> {
  const { files } = useServices();
  const [urisById, setUrisById] = useState(new Map<string, string | null>());

  useEffect(() => {
    const nearbyPhotos = photos.slice(
      Math.max(0, index - PRELOAD_COUNT),
      index + PRELOAD_COUNT + 1,
    );
    const pendingEntries = nearbyPhotos.map(
      async ({ id, localUri }) => [id, await files.resolveUri(localUri).catch(() => null)] as const,
    );
    void Promise.all(pendingEntries).then((entries) =>
      setUrisById((current) => new Map([...current, ...entries])),
    );
  }, [files, photos, index]);

  return urisById;
}
