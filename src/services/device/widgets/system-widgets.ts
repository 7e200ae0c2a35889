import { createSerialTask } from '@/lib/offline/serial-task';

import type { KeyValueStorage } from '../../key-value-storage';
import type { WidgetEntry, WidgetRelease, Widgets } from '../../widgets';
import { createPlatformWidgets } from './platform-widgets';
import { listThumbnails, synchronizeThumbnails, type Thumbnail } from './thumbnails';

/** Replaces each `coverUrl` with its thumbnail's URI, or omits it until that file exists. */
function applyThumbnails(entries: WidgetEntry[], thumbnails: Thumbnail[]): WidgetEntry[] {
  const savedThumbnails = thumbnails.filter(({ file }) => file.exists);

  function applyThumbnail({ coverUrl, ...release }: WidgetRelease): WidgetRelease {
    const file = savedThumbnails.find((thumbnail) => thumbnail.coverUrl === coverUrl)?.file;
    return file ? { ...release, coverUrl: file.uri } : release;
  }

  return entries.map(({ startsAt, content: { releases, countdown, notice } }) => ({
    startsAt,
    content: {
      releases: releases.map(applyThumbnail),
      ...(countdown && { countdown: applyThumbnail(countdown) }),
      notice,
    },
  }));
}

/** Text is published at once and again with the covers, so a slow download never delays a sign-out. */
export function createSystemWidgets(storage: KeyValueStorage): Widgets {
  const platformWidgets = createPlatformWidgets(storage);
  let latestEntries: WidgetEntry[] = [];

  const publishTimeline = createSerialTask(async () => {
    const entries = latestEntries;
    await platformWidgets.setTimeline(applyThumbnails(entries, await listThumbnails(entries)));
  });

  const publishThumbnails = createSerialTask(async () => {
    const hasSaved = await synchronizeThumbnails(await listThumbnails(latestEntries));
    if (hasSaved) await publishTimeline();
  });

  return {
    async setTimeline(entries) {
      latestEntries = entries;
      await Promise.all([publishTimeline(), publishThumbnails()]);
    },
  };
}
