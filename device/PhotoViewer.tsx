import { createContext, use } from 'react';
import type { ReactElement, ReactNode } from 'react';
import ImageViewing from 'react-native-image-viewing';
import type { PhotoViewerProps } from '@/lib/photos/imageService';

/** A transparent pixel. A page with no image to load would show the library's spinner forever. */
const BLANK_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAQAAAC1HAwCAAAAC0lEQVR42mNkYAAAAAYAAjCB0C8AAAAASUVORK5CYII=';

// The library takes component types, and inline ones would remount, losing their state, on each render.
const BarsContext = createContext<{ header?: ReactNode; footer?: ReactNode }>({});
const Header = (): ReactNode => use(BarsContext).header;
const Footer = (): ReactNode => use(BarsContext).footer;

export function PhotoViewer({
  uris,
  initialIndex,
  header,
  footer,
  onIndexChange,
  onClose,
}: PhotoViewerProps<ReactNode>): ReactElement {
  return (
    <BarsContext value={{ header, footer }}>
      <ImageViewing
        visible
        images={uris.map((uri) => ({ uri: uri ?? BLANK_URI }))}
        keyExtractor={(_image, index) => `${index}:${uris[index]}`}
        imageIndex={initialIndex}
        onImageIndexChange={onIndexChange}
        onRequestClose={onClose}
        HeaderComponent={Header}
        FooterComponent={Footer}
      />
    </BarsContext>
  );
}
