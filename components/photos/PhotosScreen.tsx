import type { FlashListRef } from '@shopify/flash-list';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useEffect, useMemo, useState, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { Illustration } from '@/components/ui/Illustration';
import { ListScreen } from '@/components/ui/screen/ListScreen';
import { HStack } from '@/components/ui/Stack';
import { useAddPhotos } from '@/hooks/photos/useAddPhotos';
import { useProject, useProjectRows } from '@/hooks/useProject';
import type { Photo } from '@/lib/photos/photo';
import { groupPhotosByRoom } from '@/lib/photos/roomGroups';
import { findRoomName } from '@/lib/rooms/rooms';
import { formatCount, joinDetails } from '@/lib/text/phrases';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/metrics';
import { PhotoGallery } from './PhotoGallery';
import { PhotoTile, TILE_INSET } from './PhotoTile';
import { RoomFilter } from './RoomFilter';
import type { RoomFilterValue } from './RoomFilter';

const MIN_TILE_WIDTH = 170;

const EMPTY_STATE: EmptyStateProps = {
  drawing: (
    <Illustration
      shapes="M52 44h22l8-13h36l8 13h22a8 8 0 0 1 8 8v50a8 8 0 0 1-8 8H52a8 8 0 0 1-8-8V52a8 8 0 0 1 8-8z"
      lines="M76 76a24 24 0 1 0 48 0a24 24 0 1 0-48 0M54 44v-6h12v6M136 56h9M44 66h27M129 66h27"
      accentLines="M86 76a14 14 0 1 0 28 0a14 14 0 1 0-28 0M143 33l4-9M153 37l8-6"
    />
  ),
  title: 'No photos yet',
  message: 'Photograph racks, outlets and cable routes. Photos from the survey appear here too.',
};

export function PhotosScreen(): ReactElement {
  const project = useProject();
  const photos = useProjectRows('photos');
  const rooms = useProjectRows('rooms');
  const { takePhoto, choosePhotos } = useAddPhotos();
  const { width } = useWindowDimensions();
  const listRef = useRef<FlashListRef<Photo>>(null);
  const [filterRoomId, setFilterRoomId] = useState<RoomFilterValue>();
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);

  const groups = useMemo(() => groupPhotosByRoom(photos, rooms), [photos, rooms]);
  const selectedGroup = groups.find(({ roomId }) => roomId === filterRoomId);
  const matchingPhotos = selectedGroup?.photos ?? photos;
  const newestFirst = useMemo(() => [...matchingPhotos].reverse(), [matchingPhotos]);
  const target = { roomId: selectedGroup?.roomId ?? null };
  const columnCount = Math.max(2, Math.floor(Math.min(width, MAX_CONTENT_WIDTH) / MIN_TILE_WIDTH));
  const newestPhotoId = photos.at(-1)?.id;

  // The filtered room's last photo was deleted or moved.
  if (filterRoomId !== undefined && !selectedGroup) setFilterRoomId(undefined);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [filterRoomId, newestPhotoId]);

  return (
    <>
      <ListScreen
        title="Photos"
        subtitle={joinDetails(
          photos.length > 0 && formatCount(matchingPhotos.length, 'photo'),
          project.name,
        )}
        toolbar={
          groups.some(({ roomId }) => roomId) ? (
            <RoomFilter groups={groups} value={filterRoomId} onChange={setFilterRoomId} />
          ) : null
        }
        items={newestFirst}
        renderItem={(photo) => (
          <PhotoTile
            photo={photo}
            roomName={findRoomName(rooms, photo.roomId)}
            onOpen={setOpenPhotoId}
          />
        )}
        rowGap={SPACING.lg}
        listRef={listRef}
        listProps={{ numColumns: columnCount, contentContainerStyle: styles.grid }}
        emptyState={EMPTY_STATE}
        footer={
          <HStack wrap>
            <Button
              icon={Images}
              label="Library"
              aria-label="Choose from library"
              variant="secondary"
              onPress={() => choosePhotos(target)}
              style={styles.libraryButton}
            />
            <Button
              icon={Camera}
              label="Add photo"
              onPress={() => takePhoto(target)}
              style={styles.cameraButton}
            />
          </HStack>
        }
      />
      {openPhotoId ? (
        <PhotoGallery
          photos={newestFirst}
          initialPhotoId={openPhotoId}
          canChangeRoom
          onClose={() => setOpenPhotoId(null)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg - TILE_INSET },
  libraryButton: { flexGrow: 1 },
  cameraButton: { flexGrow: 3 },
});
