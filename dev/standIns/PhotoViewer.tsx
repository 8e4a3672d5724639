import { Chip } from '@/components/ui/Chip';
import { HStack } from '@/components/ui/Stack';
import type { PhotoViewerProps } from '@/lib/photos/imageService';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Image, Modal, StyleSheet, View } from 'react-native';

/** react-native-image-viewing cannot be bundled for the web. Buttons stand in for its gestures. */
export function PhotoViewer({
  uris,
  initialIndex,
  renderHeader,
  renderFooter,
  onClose,
}: PhotoViewerProps<ReactNode>): ReactElement {
  const [index, setIndex] = useState(initialIndex);
  return (
    <Modal aria-label="Photo viewer" onRequestClose={onClose}>
      <View style={styles.viewer}>
        {renderHeader(index)}
        <Image
          aria-label="Photo"
          source={{ uri: uris[index] }}
          resizeMode="contain"
          style={styles.image}
        />
        <HStack justify="center">
          {index > 0 ? <Chip label="Previous" onPress={() => setIndex(index - 1)} /> : null}
          {index < uris.length - 1 ? (
            <Chip label="Next" onPress={() => setIndex(index + 1)} />
          ) : null}
        </HStack>
        {renderFooter(index)}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: 'black' },
  image: { flex: 1 },
});
