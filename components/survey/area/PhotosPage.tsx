import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Grid';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/screen/ScrollScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useAddPhotos } from '@/hooks/photos/useAddPhotos';
import { useArePhotosAllowed } from '@/hooks/survey/useSurvey';
import { PHOTO_SUBJECTS } from '@/lib/photos/photo';
import { getGeneralPhotoTarget } from '@/lib/survey/area';
import type { Area } from '@/lib/survey/area';
import { SubjectTile } from './SubjectTile';

/** An area's photos that belong to no question. A room prompts for its walls, ceiling and floor. */
export function PhotosPage({ area }: { area: Area }): ReactElement {
  const { showPhotoSources } = useAddPhotos();
  const arePhotosAllowed = useArePhotosAllowed();
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const { roomId, generalPhotos } = area;
  const tiles = (roomId && arePhotosAllowed ? PHOTO_SUBJECTS : []).map((subject) => ({
    subject,
    photo: generalPhotos.find((photo) => photo.subject === subject),
  }));
  const otherPhotos = generalPhotos.filter((photo) => !tiles.some((tile) => tile.photo === photo));

  return (
    <ScrollBody>
      {arePhotosAllowed ? (
        <Text variant="caption" color="quiet">
          {roomId
            ? 'The front wall has the main display or stage. Left and right are as you face it.'
            : 'The entrance, the loading bay, and anything else that belongs to no room.'}
        </Text>
      ) : (
        <Notice icon={CameraOff} message="This site does not allow photos." />
      )}
      {tiles.length > 0 ? (
        <Grid columnCount={2}>
          {tiles.map(({ subject, photo }) => (
            <SubjectTile
              key={subject}
              subject={subject}
              photo={photo}
              onPress={() =>
                photo ? setOpenPhotoId(photo.id) : showPhotoSources({ roomId, subject })
              }
            />
          ))}
        </Grid>
      ) : null}
      {tiles.length > 0 && otherPhotos.length > 0 ? <SectionHeading title="Other photos" /> : null}
      <PhotoStrip photos={otherPhotos} />
      <Button
        icon={Camera}
        label={roomId ? 'Add room photo' : 'Add site photo'}
        variant="secondary"
        onPress={() => showPhotoSources(getGeneralPhotoTarget(area))}
      />
      {openPhotoId ? (
        <PhotoGallery
          photos={generalPhotos}
          initialPhotoId={openPhotoId}
          onClose={() => setOpenPhotoId(null)}
        />
      ) : null}
    </ScrollBody>
  );
}
