export interface EncodeOptions {
  /** Upper limit of the longer edge, in pixels. A smaller image is not enlarged. */
  maxEdgeLength: number;
  /** Crops to the centred square before resizing. */
  cropToSquare: boolean;
}

export interface ImageProcessor {
  /** Re-encodes `sourceUri` without EXIF metadata. Returns the URI of a temporary file. */
  encodeJpeg(sourceUri: string, options: EncodeOptions): Promise<string>;
}
