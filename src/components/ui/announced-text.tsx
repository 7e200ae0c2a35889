import type { ComponentProps, ReactElement } from 'react';

import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface AnnouncedTextProps extends ComponentProps<typeof Text> {
  children: string;
}

/** Text that another control changes. Screen readers speak it when it appears or changes. */
export function AnnouncedText(props: AnnouncedTextProps): ReactElement {
  useAnnouncement(props.children);

  return <Text {...props} />;
}
