/** `ImageProcessor` rejects with this error when its source is missing or is not an image. */
export class ImageDecodeError extends Error {
  constructor(sourceUri: string, cause: unknown) {
    super(`sourceUri (${sourceUri}) cannot be decoded`, { cause });
    this.name = 'ImageDecodeError';
  }
}
