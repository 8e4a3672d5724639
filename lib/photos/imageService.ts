export type CameraResult = { status: 'taken'; uri: string } | { status: 'cancelled' | 'denied' };

export interface EncodeOptions {
  /** The longest side, in pixels. A smaller image is not enlarged. */
  maxSize: number;
  format: 'jpeg' | 'png';
  /** From 0 to 1. PNG ignores it. */
  quality: number;
}

export interface EncodedImage {
  bytes: Uint8Array;
  width: number;
  height: number;
}

export interface ImageService {
  takePhoto(): Promise<CameraResult>;
  /** Returns the URIs of the chosen images; none when the user cancels. */
  pickImages(options: { multiple: boolean }): Promise<string[]>;
  /** Returns the URIs of images that arrived after Android killed the app behind the camera. */
  recoverPendingImages(): Promise<string[]>;
  /** Re-encodes the image upright and without metadata. */
  encodeImage(uri: string, options: EncodeOptions): Promise<EncodedImage>;
  /** Deletes the temporary copy behind a URI from the camera or library. It still holds its GPS. */
  releaseImage(uri: string): Promise<void>;
}

/** `Node` is React's node type, which `lib/` cannot import. */
export interface PhotoViewerProps<Node> {
  /** One per page. A null page is blank. */
  uris: readonly (string | null)[];
  initialIndex: number;
  header: Node;
  footer: Node;
  onIndexChange(index: number): void;
  onClose(): void;
}
