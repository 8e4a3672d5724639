import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { describePhoto } from '@/lib/photos/photo';
import type { Photo } from '@/lib/photos/photo';
import { formatRelativeDate } from '@/lib/text/dates';
import { joinDetails } from '@/lib/text/phrases';
import { SPACING } from '@/theme/metrics';
import { PhotoThumbnail } from './PhotoThumbnail';

/** The space at each side of a tile, which is half the gap between two columns. */
export const TILE_INSET = SPACING.xs;

interface PhotoTileProps {
  photo: Photo;
  roomName: string | undefined;
  onOpen(photoId: string): void;
}

export const PhotoTile = memo(function PhotoTile({
  photo,
  roomName,
  onOpen,
}: PhotoTileProps): ReactElement {
  return (
    <Touchable
      aria-label={`Photo: ${describePhoto(photo, roomName)}`}
      onPress={() => onOpen(photo.id)}
      style={styles.tile}
    >
      <View style={styles.thumbnail}>
        <PhotoThumbnail photo={photo} />
      </View>
      <Text variant="label" color={photo.caption ? 'ink' : 'quiet'} numberOfLines={2}>
        {describePhoto(photo)}
      </Text>
      <Text variant="caption" color="quiet" numberOfLines={1}>
        {joinDetails(roomName, formatRelativeDate(photo.takenAt))}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { marginHorizontal: TILE_INSET },
  thumbnail: { aspectRatio: 4 / 3, marginBottom: SPACING.xs },
});
