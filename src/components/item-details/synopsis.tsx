import { useState, type ReactElement } from 'react';

import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

const MAX_UNCOLLAPSED_LENGTH = 240;
const COLLAPSED_LINE_COUNT = 3;

interface SynopsisProps {
  text: string;
}

export function Synopsis({ text }: SynopsisProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (text.length <= MAX_UNCOLLAPSED_LENGTH) return <Text color="textMuted">{text}</Text>;

  return (
    <Pressable
      hasText
      feedback="opacity"
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <Text color="textMuted" numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
        {text}
      </Text>
      <Text font="semibold" color="accent">
        {isExpanded ? 'Show less' : 'Read more'}
      </Text>
    </Pressable>
  );
}
