import { showErrorToast, showToast } from '@/lib/toast';

import { useServices } from './use-runtime';

interface TextActions {
  copyText: (text: string) => void;
  shareText: (text: string) => void;
}

/** `label` names the text in the toasts that report the result. */
export function useTextSharing(label: 'Link' | 'Address' | 'Join code'): TextActions {
  const { textSharing } = useServices();
  const noun = label.toLowerCase();

  return {
    copyText(text) {
      textSharing.copyText(text).then(
        () => showToast(`${label} copied`),
        () => showErrorToast(`Couldn’t copy the ${noun}.`),
      );
    },
    shareText(text) {
      textSharing
        .shareText(text)
        .catch(() => showErrorToast(`Couldn’t open sharing. Copy the ${noun} instead.`));
    },
  };
}
