import type { SessionPlugin } from './session';

/** Removes the account's exported files at sign-out. */
export const sharedFilesPlugin: SessionPlugin = {
  start: () => () => undefined,
  clearDeviceData: ({ services }) => services.fileSharing.deleteFiles(),
};
