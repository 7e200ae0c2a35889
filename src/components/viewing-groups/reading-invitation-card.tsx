import { useNavigation } from '@react-navigation/native';
import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Icon } from '@/components/icons/icon';
import { ItemRow } from '@/components/items/item-row';
import { ActivityLine } from '@/components/people/activity-line';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { MetaLine } from '@/components/ui/meta-line';
import { Text } from '@/components/ui/text';
import { useHasLargeText } from '@/hooks/use-layout';
import {
  useAcceptReadingInvitation,
  useDeleteReadingInvitation,
} from '@/hooks/queries/use-viewing-groups';
import { getErrorMessage } from '@/lib/api/error-messages';
import type { ReadingInvitation } from '@/lib/api/generated';
import { joinDetails } from '@/lib/format/text';

interface ReadingInvitationCardProps {
  invitation: ReadingInvitation;
  /** Whether the user already reads this book with other people. */
  hasOtherGroup: boolean;
}

export function ReadingInvitationCard({
  invitation: { id, inviter, item, memberCount },
  hasOtherGroup,
}: ReadingInvitationCardProps): ReactElement {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const flex = hasLargeText ? undefined : 1;
  const acceptance = useAcceptReadingInvitation(id);
  const refusal = useDeleteReadingInvitation(id);
  const error = acceptance.error ?? refusal.error;

  return (
    <YStack flexGrow={1} borderRadius="lg" backgroundColor="surface">
      <ItemRow
        item={item}
        overline={
          <ActivityLine
            leading={<Icon name="userPlus" size={14} color="accent" />}
            person={inviter}
            verb="invited you"
          />
        }
        onPress={() => navigation.navigate('Item', { itemId: item.id })}
      >
        <MetaLine text={joinDetails(item.subtitle, memberCount > 1 && `${memberCount} reading`)} />
      </ItemRow>
      <YStack gap="sm" paddingHorizontal={10} paddingBottom={10}>
        {hasOtherGroup && (
          <Text variant="meta">If you join, you leave your current group for this book.</Text>
        )}
        <ErrorText message={error && getErrorMessage(error)} />
        <View flexDirection={hasLargeText ? 'column' : 'row'} gap="sm">
          <Button
            label="Join"
            accessibilityLabel={`Join ${item.title}`}
            flex={flex}
            isLoading={acceptance.isPending}
            isDisabled={refusal.isPending}
            onPress={acceptance.mutate}
          />
          <Button
            label="Decline"
            accessibilityLabel={`Decline ${item.title}`}
            variant="secondary"
            flex={flex}
            isLoading={refusal.isPending}
            isDisabled={acceptance.isPending}
            onPress={refusal.mutate}
          />
        </View>
      </YStack>
    </YStack>
  );
}
