import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { widgetsDirectory } from 'expo-widgets';

import type { WidgetEntry } from '../../widgets';

/** The largest cover at 3x. The iOS widget extension has about 30 MB of memory. */
const THUMBNAIL_WIDTH_PX = 168;
/** Covers load in parallel, and a provider's original can decode to more than 10 MB. */
const MAX_SOURCE_SIZE_PX = { maxWidth: 512, maxHeight: 512 };

export interface Thumbnail {
  coverUrl: string;
  aspectRatio: number;
  /** May not exist yet. */
  file: File;
}

/** On iOS the widget extension reads only the app group, which `widgetsDirectory` is in. */
function getThumbnailDirectory(): Directory {
  return new Directory(widgetsDirectory || Paths.cache, 'widget-thumbnails');
}

/** Returns one thumbnail for each cover in `entries`. */
export async function listThumbnails(entries: WidgetEntry[]): Promise<Thumbnail[]> {
  const releases = entries.flatMap(({ content }) =>
    content.releases.concat(content.countdown ?? []),
  );
  const thumbnailsByUrl = new Map<string, Thumbnail>();
  for (const { coverUrl, category } of releases) {
    if (!coverUrl || thumbnailsByUrl.has(coverUrl)) continue;
    const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, coverUrl);
    thumbnailsByUrl.set(coverUrl, {
      coverUrl,
      aspectRatio: category === 'music' ? 1 : 2 / 3,
      file: new File(getThumbnailDirectory(), `${hash}.jpg`),
    });
  }
  return [...thumbnailsByUrl.values()];
}

/** Returns false if `coverUrl` does not load, which is usual offline and for a missing cover. */
async function saveThumbnail({ coverUrl, aspectRatio, file }: Thumbnail): Promise<boolean> {
  const source = await Image.loadAsync(coverUrl, MAX_SOURCE_SIZE_PX).catch(() => null);
  if (!source) return false;

  // Unlike `source`, the rendered image reports its size in pixels on both platforms.
  const cover = await ImageManipulator.manipulate(source).renderAsync();
  // An Android widget stretches an image to its frame, so the crop happens here.
  const width = Math.floor(Math.min(cover.width, cover.height * aspectRatio));
  const height = Math.floor(width / aspectRatio);
  const originX = Math.floor((cover.width - width) / 2);
  const originY = Math.floor((cover.height - height) / 2);
  const image = await ImageManipulator.manipulate(cover)
    .crop({ originX, originY, width, height })
    .resize({ width: THUMBNAIL_WIDTH_PX })
    .renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  await new File(uri).move(file);
  return true;
}

/** Saves the missing `thumbnails` and deletes every other one. Returns true if it saved any. */
export async function synchronizeThumbnails(thumbnails: Thumbnail[]): Promise<boolean> {
  const directory = getThumbnailDirectory();
  directory.create({ idempotent: true, intermediates: true });

  const fileNames = thumbnails.map(({ file }) => file.name);
  for (const file of directory.list()) {
    if (!fileNames.includes(file.name)) file.delete();
  }
  const results = await Promise.all(
    thumbnails.filter(({ file }) => !file.exists).map(saveThumbnail),
  );
  return results.includes(true);
}
