import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ItemHeading } from '@/components/items/item-heading';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { ItemLabel } from '@/lib/api/generated';

// The buttons move below a heading that would otherwise be narrower than this at font scale 1.
const HEADING_MIN_WIDTH = 175;
// At font scale 1. Yoga would measure a row of growing buttons as wide as the card.
const BUTTON_ROW_MIN_WIDTH = 132;

interface QuestionAction {
  label: string;
  onPress: () => void;
}

interface QuestionCardProps {
  item: ItemLabel;
  question: string;
  detail: string;
  declineAction: QuestionAction;
  acceptAction: QuestionAction;
}

export function QuestionCard({
  item,
  question,
  detail,
  declineAction,
  acceptAction,
}: QuestionCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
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
          <Text variant="label">{question}</Text>
          <Text variant="meta">{detail}</Text>
        </ItemHeading>
      </View>
      <XStack flexGrow={1} flexBasis={BUTTON_ROW_MIN_WIDTH * fontScale} gap={6}>
        <View flexGrow={1}>
          <Button {...declineAction} variant="secondary" size="small" />
        </View>
        <View flexGrow={1}>
          <Button {...acceptAction} size="small" />
        </View>
      </XStack>
    </XStack>
  );
}
