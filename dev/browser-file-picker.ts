import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '@/services/file-picker';

/** A browser uploads the `File` itself, where a phone uploads from a URI. */
export const browserFilePicker: FilePicker = {
  async pickFiles() {
    const { assets } = await getDocumentAsync({ multiple: true, base64: false });
    return (assets ?? []).flatMap(({ name, file }) =>
      file ? { name, sizeBytes: file.size, formValue: file } : [],
    );
  },
};
