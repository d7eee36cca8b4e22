export interface PickedDocument {
  /** A temporary copy, of kind `pickedDocument`. */
  uri: string;
  /** Undefined when the document provider does not report it. */
  byteCount?: number;
}

export interface DocumentPicker {
  /** Opens the system file picker. Returns null on cancellation. */
  pickArchive(): Promise<PickedDocument | null>;
}
