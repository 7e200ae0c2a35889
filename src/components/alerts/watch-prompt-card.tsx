import type { ReactElement } from 'react';
import { XStack } from 'tamagui';

import { ItemHeading } from '@/components/items/item-heading';
import { Button } from '@/components/ui/button';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { useAnswerWatchPrompt, useOpenWatchPrompt } from './use-watch-prompt';
import { formatList, joinDetails } from '@/lib/format/text';

const MAX_NAME_COUNT = 3;

export function WatchPromptCard(): ReactElement | null {
  const prompt = useOpenWatchPrompt();
  const answerPrompt = useAnswerWatchPrompt();
  if (!prompt) return null;

  const { alert, item, coViewers } = prompt;
  const names = coViewers.map((person) => person.displayName);
  const detail =
    names.length > 0 ? `also marks it for ${formatList(names, MAX_NAME_COUNT)}` : item.subtitle;
  return (
    <Panel padding="md" marginTop="md">
      <ItemHeading item={item}>
        <Text variant="rowTitle">{alert.title}</Text>
        <Text variant="meta">{joinDetails(alert.body, detail)}</Text>
      </ItemHeading>
      <XStack gap="sm">
        <Button label="Yes" flex={1} onPress={() => answerPrompt(prompt, true)} />
        <Button
          label="Not Yet"
          variant="secondary"
          flex={1}
          onPress={() => answerPrompt(prompt, false)}
        />
      </XStack>
    </Panel>
  );
}
