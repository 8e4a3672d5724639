import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Image, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { HStack } from '@/components/ui/Stack';
import type { PhotoViewerProps } from '@/lib/photos/imageService';

/** react-native-image-viewing cannot be bundled for the web. Buttons stand in for its gestures. */
export function PhotoViewer({
  uris,
  initialIndex,
  header,
  footer,
  onIndexChange,
}: PhotoViewerProps<ReactNode>): ReactElement {
  const [index, setIndex] = useState(initialIndex);
  const uri = uris[index];

  function showPage(nextIndex: number): void {
    setIndex(nextIndex);
    onIndexChange(nextIndex);
  }

  // Not a Modal: react-native-web strips its dialog role while another one is open above it.
  return createPortal(
    <View
      role="dialog"
      aria-modal
      aria-label="Photo viewer"
      style={[StyleSheet.absoluteFill, styles.viewer]}
    >
      {header}
      <View style={styles.fill}>
        {uri ? (
          <Image aria-label="Photo" source={{ uri }} resizeMode="contain" style={styles.fill} />
        ) : null}
      </View>
      <HStack justify="center">
        {index > 0 ? <Chip label="Previous" onPress={() => showPage(index - 1)} /> : null}
        {index < uris.length - 1 ? <Chip label="Next" onPress={() => showPage(index + 1)} /> : null}
      </HStack>
      {footer}
    </View>,
    document.body,
  );
}

const styles = StyleSheet.create({
  viewer: { backgroundColor: 'black' },
  fill: { flex: 1 },
});
