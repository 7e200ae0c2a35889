import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { View, XStack } from 'tamagui';

import { ItemHeading } from '@/components/items/item-heading';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAnswerWatchPrompt, useOpenWatchPrompt } from './use-watch-prompt';
import { formatList, joinDetails } from '@/lib/format/text';

const MAX_NAME_COUNT = 3;
// The buttons move below a heading that would otherwise be narrower than this at font scale 1.
const HEADING_MIN_WIDTH = 175;

export function WatchPromptCard(): ReactElement | null {
  const prompt = useOpenWatchPrompt();
  const answerPrompt = useAnswerWatchPrompt();
  const { fontScale } = useWindowDimensions();
  if (!prompt) return null;

  const { alert, item, coViewers } = prompt;
  const names = coViewers.map((person) => person.displayName);
  const detail =
    names.length > 0 ? `also marks it for ${formatList(names, MAX_NAME_COUNT)}` : item.subtitle;
  return (
    <XStack
      flexWrap="wrap"
      alignItems="center"
      gap="sm"
      marginTop="md"
      padding={10}
      borderRadius="lg"
      backgroundColor="surface"
    >
      <View flexGrow={100} flexShrink={1} flexBasis={HEADING_MIN_WIDTH * fontScale}>
        <ItemHeading item={item} coverWidth={32}>
          <Text variant="label">{alert.title}</Text>
          <Text variant="meta">{joinDetails(alert.body, detail)}</Text>
        </ItemHeading>
      </View>
      <XStack flexGrow={1} gap={6}>
        <View flexGrow={1}>
          <Button
            label="Not Yet"
            variant="secondary"
            size="small"
            onPress={() => answerPrompt(prompt, false)}
          />
        </View>
        <View flexGrow={1}>
          <Button label="Yes" size="small" onPress={() => answerPrompt(prompt, true)} />
        </View>
      </XStack>
    </XStack>
  );
}
