import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { useImportCommand } from '@/hooks/queries/use-import-mutations';
import { getErrorMessage } from '@/lib/api/error-messages';
import { formatCount } from '@/lib/format/text';

import type { ImportProps } from './import-row';

/** Offers to match the entries again for which a catalog provider failed. */
export function RetryBanner({ summary: { id, retryableCount } }: ImportProps): ReactElement | null {
  const { mutate, error } = useImportCommand(id, 'retry');
  if (retryableCount === 0) return null;
  return (
    <Banner
      icon="warning"
      title={`${formatCount(retryableCount, 'title')} couldn’t be checked`}
      message={error ? getErrorMessage(error) : 'A catalogue didn’t answer.'}
      action={{ label: 'Try again', onPress: mutate }}
    />
  );
}
