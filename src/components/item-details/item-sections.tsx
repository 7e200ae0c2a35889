import type { ReactElement } from 'react';
import { View } from 'tamagui';

import { LinksSection } from '@/components/details/link-rows';
import { MissingDetails } from '@/components/details/missing-details';
import { SourceCredit } from '@/components/details/source-credit';
import type { ItemQuery } from '@/hooks/queries/use-item';
import type { ItemDetails } from '@/lib/api/generated';

import { CreatorsSection } from './creators-section';
import { DatesSection } from './dates-section';

interface ItemSectionsProps {
  item: ItemDetails;
  query: ItemQuery;
}

/** The sections of the Title page other than the overview and the episodes. */
export function ItemSections({ item, query }: ItemSectionsProps): ReactElement {
  return (
    <View>
      <DatesSection item={item} />
      <LinksSection category={item.category} links={item.links} />
      <CreatorsSection creators={item.creators} />
      {!item.hasDetails && <MissingDetails query={query} />}
      {item.sourceUrl ? <SourceCredit provider={item.provider} sourceUrl={item.sourceUrl} /> : null}
    </View>
  );
}
