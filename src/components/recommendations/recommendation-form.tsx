import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import { PeoplePicker } from '@/components/people/people-picker';
import { PeopleSkeleton } from '@/components/people/people-skeleton';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { RowGroupPlaceholder } from '@/components/ui/row-group-placeholder';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { Text } from '@/components/ui/text';
import { useFriends } from '@/hooks/queries/use-friends';
import { useSendRecommendation } from './use-send-recommendation';
import { useOpenTogether } from '@/hooks/use-open-together';
import { getErrorMessage } from '@/lib/api/error-messages';
import { formatNames } from '@/lib/format/viewing-groups';
import type { RecommendationValues } from '@/lib/forms/recommendation-schema';
import { showToast } from '@/lib/toast';

import { NoteField } from './note-field';

const MAX_NAME_COUNT = 2;
const ERROR_MESSAGES = {
  not_found: 'Someone you chose is no longer your friend, so nothing was sent. Try again.',
};

interface RecommendationFormProps {
  itemId: string;
  form: UseFormReturn<RecommendationValues>;
  onClose: () => void;
}

export function RecommendationForm({
  itemId,
  form,
  onClose,
}: RecommendationFormProps): ReactElement {
  const openTogether = useOpenTogether();
  const friendsQuery = useFriends();
  const { mutate, isPending, error } = useSendRecommendation(itemId);
  const { value: selectedIds, onChange: setSelectedIds } = useController({
    control: form.control,
    name: 'friendIds',
  }).field;
  const friends = friendsQuery.data;

  if (friendsQuery.isLoading) return <PeopleSkeleton isInSheet />;
  if (!friends)
    return <RowGroupPlaceholder query={friendsQuery} errorTitle="Couldn’t load your friends" />;

  if (friends.length === 0) {
    const openFriends = (): void => {
      onClose();
      openTogether('friends');
    };
    return (
      <>
        <Text color="textMuted">Recommendations go to your friends on Morrow.</Text>
        <Button label="Invite a friend" icon="userPlus" onPress={openFriends} />
      </>
    );
  }

  const recipients = friends.filter(({ id }) => selectedIds.includes(id));
  const recipientLabel =
    recipients.length > MAX_NAME_COUNT ? `${recipients.length} friends` : formatNames(recipients);

  function handleSent(): void {
    onClose();
    form.reset();
    showToast(`Recommended to ${recipientLabel}`);
  }

  const submitForm = form.handleSubmit(({ note }) =>
    mutate({ friendIds: recipients.map(({ id }) => id), note }, { onSuccess: handleSent }),
  );

  return (
    <>
      {/* Below a long list of friends, the keyboard would cover the note. */}
      <NoteField control={form.control} />
      <YStack gap={6}>
        <Text variant="label" color="textMuted">
          Send to
        </Text>
        <PeoplePicker people={friends} selectedIds={selectedIds} onChange={setSelectedIds} />
      </YStack>
      <SheetFooter>
        <ErrorText message={error && getErrorMessage(error, ERROR_MESSAGES)} />
        <Button
          label={recipients.length > 0 ? `Send to ${recipientLabel}` : 'Choose a friend'}
          icon="send"
          isDisabled={recipients.length === 0}
          isLoading={isPending}
          onPress={submitForm}
        />
      </SheetFooter>
    </>
  );
}
