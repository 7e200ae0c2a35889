import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { XStack } from 'tamagui';

import { Button } from '@/components/ui/button';
import { Cover } from '@/components/ui/cover';
import { ErrorText } from '@/components/ui/error-text';
import { Panel } from '@/components/ui/panel';
import { SettingsRow } from '@/components/ui/settings-row';
import { useAcceptReadingInvitation, useDeleteReadingInvitation } from '@/hooks/use-viewing-groups';
import { getErrorMessage } from '@/lib/api/error-messages';
import type { ReadingInvitation } from '@/lib/api/generated';
import { joinDetails } from '@/lib/format/text';

interface ReadingInvitationCardProps {
  invitation: ReadingInvitation;
}

export function ReadingInvitationCard({
  invitation: { id, inviter, item, memberCount },
}: ReadingInvitationCardProps): ReactElement {
  const navigation = useNavigation();
  const acceptance = useAcceptReadingInvitation(id);
  const refusal = useDeleteReadingInvitation(id);
  const error = acceptance.error ?? refusal.error;

  return (
    <Panel flexGrow={1} gap="xs" padding="md" paddingTop="xs">
      <SettingsRow
        leading={<Cover url={item.coverUrl} category={item.category} />}
        label={item.title}
        description={joinDetails(
          `${inviter.displayName} invited you to read it together`,
          memberCount > 1 && `${memberCount} reading`,
        )}
        trailing={null}
        onPress={() => navigation.navigate('Item', { itemId: item.id })}
      />
      <ErrorText message={error && getErrorMessage(error)} />
      <XStack gap="sm">
        <Button
          label="Join"
          accessibilityLabel={`Join ${item.title}`}
          flex={1}
          isLoading={acceptance.isPending}
          isDisabled={refusal.isPending}
          onPress={acceptance.mutate}
        />
        <Button
          label="Decline"
          accessibilityLabel={`Decline ${item.title}`}
          variant="secondary"
          flex={1}
          isLoading={refusal.isPending}
          isDisabled={acceptance.isPending}
          onPress={refusal.mutate}
        />
      </XStack>
    </Panel>
  );
}
