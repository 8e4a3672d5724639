import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useServices } from '@/hooks/useServices';
import { createStylesHook } from '@/hooks/useTheme';
import { resolveThumbnailUri } from '@/lib/photos/photo';
import type { Photo } from '@/lib/photos/photo';
import { RADIUS, SPACING } from '@/theme/metrics';

/** Fills its parent with the photo, cropped, or with a placeholder when its file is missing. */
export function PhotoThumbnail({ photo }: { photo: Photo }): ReactElement {
  const styles = useStyles();
  const { files } = useServices();
  const { localUri, thumbnailUri } = photo;
  const result = useAsyncValue(
    useCallback(
      () => resolveThumbnailUri(files, { localUri, thumbnailUri }),
      [files, localUri, thumbnailUri],
    ),
  );
  const uri = result.status === 'ready' ? result.value : null;

  if (!uri && result.status !== 'loading') {
    return (
      <View style={styles.frame}>
        <Icon icon={ImageOff} color="quiet" />
        <Text variant="badge" color="quiet" align="center" maxFontSizeMultiplier={1.2}>
          Photo missing
        </Text>
      </View>
    );
  }
  return (
    <View aria-hidden style={styles.frame}>
      <Image
        source={uri}
        recyclingKey={thumbnailUri}
        accessibilityLabel=""
        // A disk cache would keep a copy after the photo is deleted.
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: colors.well,
  },
}));
