export interface PickedFile {
  name: string;
  /** Null if the file's provider does not report it. */
  sizeBytes: number | null;
  /** Uploads the file when it is appended to a `FormData`. It cannot be read. */
  formValue: Blob;
}

export interface FilePicker {
  /** Opens the system's document picker. Returns no files if the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
}
