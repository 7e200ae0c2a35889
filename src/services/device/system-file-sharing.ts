import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from '../file-sharing';

const DIRECTORY_NAME = 'exports';

export const systemFileSharing: FileSharing = {
  // The file outlives the call, because on Android the receiving app reads it afterwards.
  async shareFile({ name, content, mimeType }) {
    const file = new File(Paths.cache, DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async deleteFiles() {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
