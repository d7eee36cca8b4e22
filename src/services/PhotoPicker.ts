export interface PhotoPicker {
  /** Opens the system gallery. Returns the URI of a temporary copy, or null on cancellation. */
  pickPhoto(options: { cropToSquare: boolean }): Promise<string | null>;
  /** Returns the selection of a `pickPhoto` call during which Android destroyed the activity. */
  getPendingPhoto(): Promise<string | null>;
}
