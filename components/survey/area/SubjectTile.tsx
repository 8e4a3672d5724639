import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/useTheme';
import { SUBJECT_LABELS } from '@/lib/photos/photo';
import type { Photo, PhotoSubject } from '@/lib/photos/photo';
import { SPACING } from '@/theme/metrics';

// A room in one-point perspective, in a 160 × 100 box.
const FAR_WALL = 'M46 26H114V74H46Z';
const SURFACES: Record<PhotoSubject, string> = {
  frontWall: FAR_WALL,
  backWall: FAR_WALL,
  leftWall: 'M14 6L46 26V74L14 94Z',
  rightWall: 'M146 6L114 26V74L146 94Z',
  ceiling: 'M14 6H146L114 26H46Z',
  floor: 'M14 94H146L114 74H46Z',
};
const ROOM_OUTLINE = Object.values(SURFACES).join('');
const DISPLAY = 'M64 37H96V56H64Z';
const DOOR = 'M71 74V42H89V74M84 59h1';

function SurfaceDrawing({ subject }: { subject: PhotoSubject }): ReactElement {
  const colors = useColors();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 160 100">
      <G
        fill="none"
        stroke={colors.quiet}
        strokeWidth={1.25}
        strokeLinejoin="round"
        strokeLinecap="round"
      >
        <Path d={ROOM_OUTLINE} fill={colors.page} />
        <Path
          d={SURFACES[subject]}
          fill={colors.accentTint}
          stroke={colors.accent}
          strokeWidth={2.5}
        />
        <Path d={subject === 'backWall' ? DOOR : DISPLAY} />
      </G>
    </Svg>
  );
}

interface SubjectTileProps {
  subject: PhotoSubject;
  photo: Photo | undefined;
  onPress(): void;
}

/** The photo of one surface of a room, or a drawing that prompts for it. */
export function SubjectTile({ subject, photo, onPress }: SubjectTileProps): ReactElement {
  const label = SUBJECT_LABELS[subject];
  return (
    <Card
      accessibleName={`${label}: ${photo ? 'view photo' : 'add photo'}`}
      onPress={onPress}
      style={styles.card}
    >
      <View aria-hidden style={styles.picture}>
        {photo ? <PhotoThumbnail photo={photo} /> : <SurfaceDrawing subject={subject} />}
      </View>
      <HStack style={styles.caption}>
        <Text variant="medium" grow>
          {label}
        </Text>
        <Icon icon={photo ? CircleCheck : Camera} size={18} color={photo ? 'good' : 'accent'} />
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm },
  picture: { width: '100%', aspectRatio: 1.6 },
  caption: { paddingHorizontal: SPACING.xs },
});
