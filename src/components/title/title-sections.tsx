import type { ReactElement } from 'react';
import { View } from 'tamagui';

import { LinksSection } from '@/components/details/link-rows';
import { MissingDetails } from '@/components/details/missing-details';
import { SourceCredit } from '@/components/details/source-credit';
import type { ItemQuery } from '@/hooks/use-item';
import type { ItemDetails } from '@/lib/api/generated';

import { CreatorsSection } from './creators-section';
import { DatesSection } from './dates-section';

interface TitleSectionsProps {
  item: ItemDetails;
  query: ItemQuery;
}

/** The sections of the Title page other than the overview and the episodes. */
export function TitleSections({ item, query }: TitleSectionsProps): ReactElement {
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
