import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { CreditKind, ItemDetails } from '@/lib/api/generated';

import { ItemCreditRow } from './item-credit-row';

const KIND_HEADINGS: [CreditKind, string][] = [
  ['cast', 'Cast'],
  ['crew', 'Crew'],
  ['studio', 'Studios'],
];

interface CreditsSheetProps {
  item: ItemDetails;
  isOpen: boolean;
  onClose: () => void;
}

export function CreditsSheet({ item, isOpen, onClose }: CreditsSheetProps): ReactElement {
  const groups = KIND_HEADINGS.map(([kind, heading]) => ({
    heading,
    credits: item.credits.filter((credit) => credit.kind === kind),
  })).filter(({ credits }) => credits.length > 0);

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Cast and crew" description={item.title}>
      {groups.map(({ heading, credits }) => (
        <View key={heading}>
          <Text variant="label" color="textMuted" role="heading">
            {heading}
          </Text>
          {credits.map((credit) => (
            <ItemCreditRow key={credit.name} credit={credit} onLeave={onClose} />
          ))}
        </View>
      ))}
    </Sheet>
  );
}
