import { showErrorToast } from '@/lib/toast';

import { useServices } from './use-runtime';

/** Returns a function that opens a web page in the in-app browser. */
export function useOpenUrl(): (url: string) => void {
  const { browser } = useServices();
  return (url) => {
    browser.openUrl(url).catch(() => showErrorToast('Couldn’t open that link.'));
  };
}
