export interface ShareResult {
  /** False when the receiving app may still open the file. */
  canDeleteFile: boolean;
}

export interface ShareSheet {
  /** Resolves when the sheet closes. The result does not reveal whether the user cancelled. */
  shareArchive(uri: string): Promise<ShareResult>;
}
