import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { PeopleSkeleton } from '@/components/people/people-skeleton';
import { Button } from '@/components/ui/button';
import { RowGroupPlaceholder } from '@/components/ui/row-group-placeholder';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useViewingGroup } from '@/hooks/queries/use-viewing-groups';
import { useOpenTogether } from '@/hooks/use-open-together';
import type { ItemLabel } from '@/lib/api/generated';

import { ReadingGroupForm } from './reading-group-form';
import { WatchGroupForm } from './watch-group-form';

interface NoCandidatesProps {
  onClose: () => void;
}

function NoCandidates({ onClose }: NoCandidatesProps): ReactElement {
  const openTogether = useOpenTogether();
  const closeAndNavigate = (section: 'friends' | 'household'): void => {
    onClose();
    openTogether(section);
  };

  return (
    <>
      <Text>Add a friend or the people you live with first.</Text>
      <YStack gap="sm">
        <Button
          label="Invite a friend"
          icon="userPlus"
          onPress={() => closeAndNavigate('friends')}
        />
        <Button
          label="Invite your household"
          icon="house"
          variant="secondary"
          onPress={() => closeAndNavigate('household')}
        />
      </YStack>
    </>
  );
}

interface GroupContentProps {
  item: ItemLabel;
  onClose: () => void;
  /** Called after `onClose` when the user has changed the group. */
  onChanged?: () => void;
}

function GroupContent({ item, onClose, onChanged }: GroupContentProps): ReactElement {
  const query = useViewingGroup(item.id);
  const group = query.data;
  if (query.isLoading) return <PeopleSkeleton isInSheet />;
  if (!group) return <RowGroupPlaceholder query={query} errorTitle="Couldn’t load this group" />;

  const GroupForm = group.kind === 'read' ? ReadingGroupForm : WatchGroupForm;
  const handleDone = (): void => {
    onClose();
    onChanged?.();
  };
  return (
    <>
      {group.candidates.length === 0 && <NoCandidates onClose={onClose} />}
      <GroupForm item={item} group={group} onDone={handleDone} />
    </>
  );
}

interface ViewingGroupSheetProps extends GroupContentProps {
  isOpen: boolean;
  /** Whether the user's follow of `item` is private. */
  isPrivate?: boolean;
}

function getHeading(
  { category, title }: ItemLabel,
  isPrivate: boolean,
): Pick<SheetProps, 'title' | 'description'> {
  if (category === 'book') return { title: 'Read Together', description: title };
  return {
    title: 'Watch Together',
    description: isPrivate
      ? `You keep ${title} private, so your marks stay yours. Turn off Keep private to share them.`
      : `When one of you marks ${title} as watched, it is marked for all. You see each other’s progress on it.`,
  };
}

/** Read Together for a book, and Watch Together for a show or movie. */
export function ViewingGroupSheet({
  isOpen,
  isPrivate = false,
  ...contentProps
}: ViewingGroupSheetProps): ReactElement {
  const { item, onClose } = contentProps;

  return (
    <Sheet {...getHeading(item, isPrivate)} isOpen={isOpen} onClose={onClose}>
      <GroupContent key={item.id} {...contentProps} />
    </Sheet>
  );
}
