export interface TextFile {
  name: string;
  mimeType: string;
  /** Written as UTF-8, unchanged. */
  text: string;
}

export interface FileSharingService {
  /** Opens the system share sheet with `file`. */
  shareFile(file: TextFile): Promise<void>;
  /** Deletes the shared files and picked images that are in the app's cache. */
  deleteCachedFiles(): void;
}
