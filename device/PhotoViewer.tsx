import type { ReactElement, ReactNode } from 'react';
import ImageViewing from 'react-native-image-viewing';
import type { PhotoViewerProps } from '@/lib/photos/imageService';

export function PhotoViewer({
  uris,
  initialIndex,
  renderHeader,
  renderFooter,
  onClose,
}: PhotoViewerProps<ReactNode>): ReactElement {
  return (
    <ImageViewing
      visible
      images={uris.map((uri) => ({ uri }))}
      imageIndex={initialIndex}
      onRequestClose={onClose}
      HeaderComponent={({ imageIndex }) => renderHeader(imageIndex)}
      FooterComponent={({ imageIndex }) => renderFooter(imageIndex)}
    />
  );
}
