import type { SessionPlugin } from './session';

/** Removes the account's exported files when its session ends. */
export const sharedFilesPlugin: SessionPlugin = {
  clearDeviceData: ({ services }) => services.fileSharing.deleteFiles(),
};
