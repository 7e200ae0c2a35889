import { useState } from 'react';

export interface ImageSourceProps {
  source: string;
  recyclingKey: string;
  cachePolicy: 'memory-disk';
  onError: () => void;
}

/** Returns the `Image` props of decorative artwork, or null if `url` is missing or failed to load. */
export function useImageSource(url: string | null): ImageSourceProps | null {
  // The URL is stored instead of a flag because list cells are reused for other items.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (!url || url === failedUrl) return null;

  return {
    source: url,
    recyclingKey: url,
    cachePolicy: 'memory-disk',
    onError: () => setFailedUrl(url),
  };
}
