import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { View, XStack } from 'tamagui';

import { DetailsFollowButton } from '@/components/details/follow-controls';
import { LINK_HEADINGS, LinkRows } from '@/components/details/link-rows';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useColumnWidth } from '@/hooks/use-layout';
import { useOpenUrl } from '@/hooks/use-open-url';
import type { ItemDetails } from '@/lib/api/generated';
import { SPACE } from '@/lib/theme/metrics';

// These fit "Following" and "Where to watch" at font scale 1. The buttons wrap where both do not fit.
const SHORT_LABEL_MIN_WIDTH = 124;
const LONG_LABEL_MIN_WIDTH = 166;

interface ItemButtonsProps {
  item: ItemDetails;
}

function LinksButton({ item }: ItemButtonsProps): ReactElement {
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
export function ItemButtons({ item }: ItemButtonsProps): ReactElement {
  const openUrl = useOpenUrl();
  const { fontScale } = useWindowDimensions();
  const rowWidth = useColumnWidth() - 2 * SPACE.lg;
  const scaleWidth = (width: number): number => Math.min(width * fontScale, rowWidth);
  const hasLinks = item.links.length > 0;
  const trailerUrl = item.status === 'coming_soon' || !hasLinks ? item.trailerUrl : null;
  const hasShortLabel = trailerUrl !== null || item.category === 'event';
  const secondButtonWidth = hasShortLabel ? SHORT_LABEL_MIN_WIDTH : LONG_LABEL_MIN_WIDTH;

  return (
    <XStack flexWrap="wrap" gap="sm">
      <View flexGrow={1} flexBasis={0} minWidth={scaleWidth(SHORT_LABEL_MIN_WIDTH)}>
        <DetailsFollowButton target={item} />
      </View>
      {(hasLinks || trailerUrl !== null) && (
        <View flexGrow={1} flexBasis={0} minWidth={scaleWidth(secondButtonWidth)}>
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
