import type { FilePicker, PickedFile } from '@/services/file-picker';

export class FakeFilePicker implements FilePicker {
  /** What the user picks next. */
  files: PickedFile[] = [];

  async pickFiles(): Promise<PickedFile[]> {
    return this.files;
  }
}
