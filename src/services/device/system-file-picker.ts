import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '../file-picker';

export const systemFilePicker: FilePicker = {
  // Any type can be picked, because providers label CSV and renamed files inconsistently.
  async pickFiles() {
    const { assets } = await getDocumentAsync({ multiple: true });
    return (assets ?? []).map(({ uri, name, size, mimeType = 'application/octet-stream' }) => ({
      name,
      sizeBytes: size ?? null,
      // React Native's FormData streams the file at `uri`; the DOM types do not know this form.
      formValue: { uri, name, type: mimeType } as unknown as Blob,
    }));
  },
};
