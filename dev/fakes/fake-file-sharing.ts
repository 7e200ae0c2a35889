import type { FileSharing, SharedFile } from '@/services/file-sharing';

export class FakeFileSharing implements FileSharing {
  files: SharedFile[] = [];

  async shareFile(file: SharedFile): Promise<void> {
    this.files.push(file);
  }

  async deleteFiles(): Promise<void> {
    this.files = [];
  }
}
