import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { DetailsAction } from '@/components/details/details-action';
import { Sheet } from '@/components/ui/sheet';
import type { ItemLabel } from '@/lib/api/generated';
import { recommendationSchema, type RecommendationValues } from '@/lib/forms/recommendation-schema';

import { RecommendationForm } from './recommendation-form';

interface RecommendTileProps {
  item: Pick<ItemLabel, 'id' | 'title'>;
}

export function RecommendTile({ item }: RecommendTileProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  // The sheet's content unmounts when it closes, so the draft is held here.
  const form = useForm<RecommendationValues>({
    resolver: zodResolver(recommendationSchema),
    defaultValues: { friendIds: [], note: '' },
  });
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <DetailsAction icon="send" label="Recommend" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={`Recommend ${item.title}`}>
        <RecommendationForm itemId={item.id} form={form} onClose={closeSheet} />
      </Sheet>
    </>
  );
}
