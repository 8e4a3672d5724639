import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { describePhoto } from '@/lib/photos/photo';
import type { Photo } from '@/lib/photos/photo';
import { PhotoGallery } from './PhotoGallery';
import { PhotoThumbnail } from './PhotoThumbnail';

/** A wrapping row of thumbnails, each of which opens full screen. */
export function PhotoStrip({ photos }: { photos: readonly Photo[] }): ReactElement | null {
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  if (photos.length === 0) return null;
  return (
    <HStack wrap>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={`Photo ${index + 1}: ${describePhoto(photo)}`}
          onPress={() => setOpenPhotoId(photo.id)}
          style={styles.thumbnail}
        >
          <PhotoThumbnail photo={photo} />
        </Touchable>
      ))}
      {openPhotoId ? (
        <PhotoGallery
          photos={photos}
          initialPhotoId={openPhotoId}
          onClose={() => setOpenPhotoId(null)}
        />
      ) : null}
    </HStack>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 72, height: 72 } });
