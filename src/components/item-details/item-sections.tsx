import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import { LinksSection } from '@/components/details/link-rows';
import { MissingDetails } from '@/components/details/missing-details';
import { SourceCredit } from '@/components/details/source-credit';
import type { ItemQuery } from '@/hooks/queries/use-item';
import type { ItemDetails } from '@/lib/api/generated';
import { CREDITED_CATEGORIES } from '@/lib/api/generated/constants.gen';

import { CreatorsSection } from './creators-section';
import { CreditsSection } from './credits-section';

interface ItemSectionsProps {
  item: ItemDetails;
  query: ItemQuery;
  onShowCredits: () => void;
}

/** The sections of the Title page other than the overview and the episodes. */
export function ItemSections({ item, query, onShowCredits }: ItemSectionsProps): ReactElement {
  const isCredited = CREDITED_CATEGORIES.some((category) => category === item.category);
  return (
    <View>
      <CreditsSection credits={item.credits} onShowAll={onShowCredits} />
      {!isCredited && <CreatorsSection creators={item.creators} />}
      <LinksSection category={item.category} links={item.links} />
      {!item.hasDetails && <MissingDetails isSection query={query} />}
      {item.sourceUrl ? <SourceCredit provider={item.provider} sourceUrl={item.sourceUrl} /> : null}
    </View>
  );
}
