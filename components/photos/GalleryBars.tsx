import { StatusBar } from 'expo-status-bar';
import ImageOff from 'lucide-react-native/icons/image-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useProjectRows } from '@/hooks/useProject';
import { ColorSchemeContext } from '@/hooks/useTheme';
import { describePhoto } from '@/lib/photos/photo';
import type { Photo } from '@/lib/photos/photo';
import { NO_ROOM_LABEL } from '@/lib/photos/roomGroups';
import { findRoomName } from '@/lib/rooms/rooms';
import { formatDateTime } from '@/lib/text/dates';
import { COLOR_SCHEMES } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

interface GalleryHeaderProps {
  title: string;
  takenAt: string;
  onClose(): void;
  onDelete(): void;
}

export function GalleryHeader({
  title,
  takenAt,
  onClose,
  onDelete,
}: GalleryHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <HStack style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}>
        <IconButton icon={X} label="Close" onPress={onClose} />
        <VStack gap="none" align="center" grow>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="caption" align="center">{`Added ${formatDateTime(takenAt)}`}</Text>
        </VStack>
        <IconButton icon={Trash2} label="Delete photo" onPress={onDelete} />
      </HStack>
    </ColorSchemeContext>
  );
}

interface GalleryFooterProps {
  photo: Photo;
  isFileMissing: boolean;
  onEdit(): void;
}

export function GalleryFooter({ photo, isFileMissing, onEdit }: GalleryFooterProps): ReactElement {
  const insets = useSafeAreaInsets();
  const roomName = findRoomName(useProjectRows('rooms'), photo.roomId);
  return (
    <ColorSchemeContext value="dark">
      <VStack gap="md" style={[styles.footer, { paddingBottom: insets.bottom + SPACING.lg }]}>
        {isFileMissing ? (
          <Notice
            icon={ImageOff}
            lead="Photo missing."
            message="Its file is no longer on this phone. Take it again, or restore a backup."
          />
        ) : null}
        <HStack gap="md">
          <VStack gap="xxs" grow>
            <Text variant="strong" numberOfLines={3}>
              {describePhoto(photo)}
            </Text>
            <Text variant="caption" numberOfLines={2}>
              {roomName ?? NO_ROOM_LABEL}
            </Text>
          </VStack>
          <Button icon={Pencil} label="Edit" variant="secondary" onPress={onEdit} />
        </HStack>
      </VStack>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.xs, backgroundColor: COLOR_SCHEMES.dark.scrim },
  footer: { padding: SPACING.lg, backgroundColor: COLOR_SCHEMES.dark.scrim },
});
