import type { FileSharing } from '@/services/file-sharing';

/** Downloads the file, because the browser preview has no share sheet. */
export const browserFileSharing: FileSharing = {
  async shareFile({ name, content, mimeType }) {
    const link = document.createElement('a');
    link.href = `data:${mimeType};charset=utf-8,${encodeURIComponent(content)}`;
    link.download = name;
    link.click();
  },
  deleteFiles: async () => undefined,
};
