import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { View, XStack } from 'tamagui';

import { DetailsFollowButton } from '@/components/details/follow-controls';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useOpenUrl } from '@/hooks/use-open-url';
import type { ItemDetails } from '@/lib/api/generated';

import { LINK_HEADINGS, LinkRows } from './link-rows';

// Two buttons share a row equally where both labels fit, and otherwise take a row each.
const BUTTON_MIN_WIDTH = 160;

interface TitleButtonsProps {
  item: ItemDetails;
}

function LinksButton({ item }: TitleButtonsProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const heading = LINK_HEADINGS[item.category];
  return (
    <>
      <Button
        {...heading}
        variant={item.isFollowed ? 'primary' : 'secondary'}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={heading.label}
        description={item.title}
      >
        <LinkRows links={item.links} />
      </Sheet>
    </>
  );
}

/** Follow, beside the links of a released item or the trailer of one that is still to come. */
export function TitleButtons({ item }: TitleButtonsProps): ReactElement {
  const openUrl = useOpenUrl();
  const flexBasis = BUTTON_MIN_WIDTH * useWindowDimensions().fontScale;
  const hasLinks = item.links.length > 0;
  const trailerUrl = item.status === 'coming_soon' || !hasLinks ? item.trailerUrl : null;

  return (
    <XStack flexWrap="wrap" gap="sm">
      <View flexGrow={1} flexShrink={1} flexBasis={flexBasis}>
        <DetailsFollowButton target={item} />
      </View>
      {(hasLinks || trailerUrl !== null) && (
        <View flexGrow={1} flexShrink={1} flexBasis={flexBasis}>
          {trailerUrl ? (
            <Button
              label="Trailer"
              icon="play"
              variant="secondary"
              onPress={() => openUrl(trailerUrl)}
            />
          ) : (
            <LinksButton item={item} />
          )}
        </View>
      )}
    </XStack>
  );
}
