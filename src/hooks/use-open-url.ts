import { showErrorToast } from '@/lib/toast';

import { useServices } from './use-runtime';

function showOpenError(): void {
  showErrorToast('Couldn’t open that link.');
}

/** Returns a function that opens a web page in the in-app browser. */
export function useOpenUrl(): (url: string) => void {
  const { browser } = useServices();
  return (url) => void browser.openUrl(url).catch(showOpenError);
}

/** Returns a function that opens a service's page in its own app, where the user is signed in. */
export function useOpenExternalUrl(): (url: string) => void {
  const { browser } = useServices();
  return (url) => void browser.openExternalUrl(url).catch(showOpenError);
}
