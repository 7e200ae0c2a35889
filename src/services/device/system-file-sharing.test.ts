import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { systemFileSharing } from './system-file-sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments) => ({
    uri: segments.join('/'),
    create: jest.fn(),
    write: jest.fn(),
  })),
}));

describe('systemFileSharing', () => {
  it('writes the content to the cache and shares that file', async () => {
    await systemFileSharing.shareFile({
      name: 'morrow.ics',
      content: 'BEGIN:VCALENDAR',
      mimeType: 'text/calendar',
    });

    expect(File.mock.results[0].value.write).toHaveBeenCalledWith('BEGIN:VCALENDAR');
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/morrow.ics', {
      mimeType: 'text/calendar',
    });
  });
});
