import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { Button } from '@/components/ui/button';
import { Cover } from '@/components/ui/cover';
import { Panel } from '@/components/ui/panel';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useAnswerWatchPrompt, useOpenWatchPrompt } from '@/hooks/use-watch-prompt';
import { formatList, joinDetails } from '@/lib/format/text';

const MAX_NAME_COUNT = 3;

export function WatchPromptCard(): ReactElement | null {
  const navigation = useNavigation();
  const prompt = useOpenWatchPrompt();
  const answerPrompt = useAnswerWatchPrompt();
  if (!prompt) return null;

  const { alert, item, coViewers } = prompt;
  const names = coViewers.map((person) => person.displayName);
  const detail =
    names.length > 0 ? `also marks it for ${formatList(names, MAX_NAME_COUNT)}` : item.subtitle;
  return (
    <Panel padding="md" marginTop="md">
      <Pressable
        hasText
        feedback="opacity"
        onPress={() => navigation.navigate('Item', { itemId: item.id })}
      >
        <XStack alignItems="center" gap="md">
          <Cover url={item.coverUrl} category={item.category} width={44} />
          <YStack flex={1} gap={3}>
            <Text variant="rowTitle">{alert.title}</Text>
            <Text variant="meta">{joinDetails(alert.body, detail)}</Text>
          </YStack>
        </XStack>
      </Pressable>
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
