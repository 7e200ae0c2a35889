import { randomUUID } from 'expo-crypto';
import { shallow } from 'zustand/shallow';

import { useCurrentUser } from '@/hooks/queries/use-current-user';
import { useToday } from '@/hooks/use-clock';
import { useEnqueueWithUndo } from '@/hooks/use-mutation-queue';
import { createReleaseAlert } from '@/lib/alerts/release-alert';
import type { ItemDetails, ItemSummary } from '@/lib/api/generated';
import { createCustomSummary, getCustomItemValues } from '@/lib/custom-items/summary';
import type { CustomItemValues } from '@/lib/forms/custom-item-schema';
import { playConfirmationHaptic } from '@/lib/haptics';
import { getMutationTarget } from '@/lib/offline/mutations';
import type { CustomItemUpdateMutation } from '@/lib/offline/mutations/custom-item-update';

type ChangedFields = CustomItemUpdateMutation['fields'];

/** Returns a function that creates and follows an item, and offers Undo in a toast. */
export function useCreateCustomItem(): (values: CustomItemValues) => void {
  const enqueueWithUndo = useEnqueueWithUndo();
  const user = useCurrentUser();
  const today = useToday();

  return (values) => {
    const { period, ...fields } = values;
    const item = { id: randomUUID(), isFollowed: true, customItem: { isSearchEnabled: true } };
    const summary = createCustomSummary(item, values, today);
    const isQueued = enqueueWithUndo(
      {
        kind: 'custom_item',
        ...getMutationTarget(summary),
        fields: { ...fields, ...period },
        summary,
        alert: createReleaseAlert(summary, user),
      },
      `Added ${summary.title} to My List`,
    );
    if (isQueued) playConfirmationHaptic();
  };
}

function getChangedFields(
  oldValues: CustomItemValues,
  { title, category, creatorName, period }: CustomItemValues,
): ChangedFields {
  return {
    ...(title !== oldValues.title && { title }),
    ...(category !== oldValues.category && { category }),
    ...(creatorName !== oldValues.creatorName && { creatorName }),
    ...(!shallow(period, oldValues.period) && period),
  };
}

/** Each offers Undo in a toast. */
interface CustomItemActions {
  updateValues: (values: CustomItemValues) => void;
  setSearchEnabled: (isSearchEnabled: boolean) => void;
  deleteItem: () => void;
}

export function useCustomItemActions(item: ItemDetails): CustomItemActions {
  const enqueueWithUndo = useEnqueueWithUndo();
  const user = useCurrentUser();
  const today = useToday();
  const currentValues = getCustomItemValues(item);
  const currentSummary = createCustomSummary(item, currentValues, today);

  function enqueueUpdate(fields: ChangedFields, summary: ItemSummary, message: string): void {
    const { isMuted, progress } = item;
    enqueueWithUndo(
      {
        kind: 'custom_item_update',
        ...getMutationTarget(summary),
        fields,
        summary,
        rowState: { isMuted, progress },
        alert: summary.isFollowed && !isMuted ? createReleaseAlert(summary, user) : null,
      },
      message,
    );
  }

  function updateValues(values: CustomItemValues): void {
    const fields = getChangedFields(currentValues, values);
    if (Object.keys(fields).length === 0) return;
    enqueueUpdate(fields, createCustomSummary(item, values, today), `Saved ${values.title}`);
  }

  function setSearchEnabled(isSearchEnabled: boolean): void {
    enqueueUpdate(
      { isSearchEnabled },
      { ...currentSummary, customItem: { isSearchEnabled } },
      `We’ll ${isSearchEnabled ? 'keep' : 'stop'} looking for ${item.title}`,
    );
  }

  function deleteItem(): void {
    enqueueWithUndo(
      { kind: 'custom_item_deletion', ...getMutationTarget(item), summary: currentSummary },
      `Deleted ${item.title}`,
    );
  }

  return { updateValues, setSearchEnabled, deleteItem };
}
