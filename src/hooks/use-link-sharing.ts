import { showErrorToast, showToast } from '@/lib/toast';

import { useServices } from './use-runtime';

interface LinkActions {
  copyLink: (url: string) => void;
  shareLink: (url: string, message: string) => void;
}

export function useLinkSharing(): LinkActions {
  const { textSharing } = useServices();
  return {
    copyLink(url) {
      textSharing.copyText(url).then(
        () => showToast('Link copied'),
        () => showErrorToast('Couldn’t copy the link.'),
      );
    },
    shareLink(url, message) {
      textSharing
        .shareText(`${message} ${url}`)
        .catch(() => showErrorToast('Couldn’t open sharing. Copy the link instead.'));
    },
  };
}
