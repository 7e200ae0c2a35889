export interface SharedFile {
  name: string;
  content: string;
  mimeType: string;
}

export interface FileSharing {
  /** Opens the system's share sheet for `file`. */
  shareFile(file: SharedFile): Promise<void>;
  /** Removes the copies that sharing left on the device. */
  deleteFiles(): Promise<void>;
}
