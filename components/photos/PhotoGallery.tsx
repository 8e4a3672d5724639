import { useState } from 'react';
import type { ReactElement } from 'react';
import { useNearbyPhotoUris } from '@/hooks/photos/useNearbyPhotoUris';
import { useProjectSelector } from '@/hooks/useProject';
import { useServices } from '@/hooks/useServices';
import { useWrite } from '@/hooks/useWrite';
import type { Photo } from '@/lib/photos/photo';
import { GalleryFooter, GalleryHeader } from './GalleryBars';
import { PhotoDetailsPanel } from './PhotoDetailsPanel';

interface PhotoGalleryProps {
  photos: readonly Photo[];
  initialPhotoId: string;
  canChangeRoom?: boolean;
  onClose(): void;
}

/** The full-screen viewer. It is open for as long as it is mounted. */
export function PhotoGallery({
  photos,
  initialPhotoId,
  canChangeRoom = false,
  onClose,
}: PhotoGalleryProps): ReactElement | null {
  const { PhotoViewer } = useServices();
  const write = useWrite();
  // Fixed on opening, so that an import or a change of room never swaps the photo on screen.
  const [pages] = useState(photos);
  const initialIndex = pages.findIndex(({ id }) => id === initialPhotoId);
  const [index, setIndex] = useState(initialIndex);
  const [isEditing, setIsEditing] = useState(false);
  const urisById = useNearbyPhotoUris(pages, index);
  const photo = useProjectSelector((data) => data.photos.find(({ id }) => id === pages[index]?.id));

  function deletePhoto(photoId: string): void {
    onClose();
    void write((transaction) => transaction.deleteRows('photos', [photoId]), {
      undoMessage: 'Photo deleted',
    });
  }

  if (!photo) return null;
  return (
    <PhotoViewer
      uris={pages.map(({ id }) => urisById.get(id) ?? null)}
      initialIndex={initialIndex}
      onIndexChange={setIndex}
      onClose={onClose}
      header={
        <GalleryHeader
          title={`${index + 1} of ${pages.length}`}
          takenAt={photo.takenAt}
          onClose={onClose}
          onDelete={() => deletePhoto(photo.id)}
        />
      }
      footer={
        <>
          <GalleryFooter
            photo={photo}
            isFileMissing={urisById.get(photo.id) === null}
            onEdit={() => setIsEditing(true)}
          />
          {/* Inside the viewer, because iOS presents a modal only from the topmost one. */}
          {isEditing ? (
            <PhotoDetailsPanel
              photo={photo}
              canChangeRoom={canChangeRoom}
              onClosed={() => setIsEditing(false)}
            />
          ) : null}
        </>
      }
    />
  );
}
