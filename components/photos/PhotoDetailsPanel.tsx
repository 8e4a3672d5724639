import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoomField } from '@/components/rooms/RoomField';
import { AutosaveField } from '@/components/ui/AutosaveField';
import { Button } from '@/components/ui/Button';
import { Overlay } from '@/components/ui/overlays/Overlay';
import { Panel } from '@/components/ui/overlays/Panel';
import { ScrollBody } from '@/components/ui/screen/ScrollScreen';
import { useWrite } from '@/hooks/useWrite';
import type { Photo } from '@/lib/photos/photo';
import { movePhoto, saveCaption } from '@/lib/photos/writePhotos';
import { PhotoThumbnail } from './PhotoThumbnail';

interface PhotoDetailsPanelProps {
  photo: Photo;
  canChangeRoom: boolean;
  onClosed(): void;
}

function describeSurveyLink({ questionId, subject, roomId }: Photo): string | undefined {
  if (!questionId && !subject) return undefined;
  return roomId
    ? 'Changing the room also moves this photo in the survey.'
    : 'This photo is on a site question. Giving it a room takes it off that question.';
}

export function PhotoDetailsPanel({
  photo,
  canChangeRoom,
  onClosed,
}: PhotoDetailsPanelProps): ReactElement {
  const write = useWrite();

  function changeRoom(roomId: string | null): void {
    if (roomId === photo.roomId) return;
    void write((transaction) => movePhoto(transaction, photo, roomId), {
      undoMessage: 'Photo moved',
    });
  }

  return (
    <Overlay title="Photo details" onClosed={onClosed}>
      {(close) => (
        <Panel
          title="Photo details"
          onClose={close}
          footer={<Button label="Done" onPress={close} />}
        >
          <ScrollBody>
            <View style={[styles.preview, { aspectRatio: photo.width / photo.height }]}>
              <PhotoThumbnail photo={photo} />
            </View>
            <AutosaveField
              key={photo.id}
              label="Caption"
              placeholder="What does it show?"
              multiline
              initialText={photo.caption ?? ''}
              save={(transaction, text) => saveCaption(transaction, photo.id, text)}
            />
            {canChangeRoom ? (
              <RoomField
                label="Room"
                value={photo.roomId}
                hint={describeSurveyLink(photo)}
                onChange={changeRoom}
              />
            ) : null}
          </ScrollBody>
        </Panel>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', height: 160, maxWidth: '100%' },
});
