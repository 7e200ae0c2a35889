import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { ActionTile } from '@/components/ui/action-tile';
import { Sheet } from '@/components/ui/sheet';
import type { ItemLabel } from '@/lib/api/generated';
import type { RecommendationValues } from '@/lib/forms/recommendation-schema';

import { RecommendationForm } from './recommendation-form';

interface RecommendTileProps {
  item: Pick<ItemLabel, 'id' | 'title'>;
}

export function RecommendTile({ item }: RecommendTileProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const form = useFormContext<RecommendationValues>();
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <ActionTile icon="send" label="Recommend" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={`Recommend ${item.title}`}>
        <RecommendationForm itemId={item.id} form={form} onClose={closeSheet} />
      </Sheet>
    </>
  );
}
