import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { EditCustomItemButton } from '@/components/custom-items/custom-item-controls';
import { DetailsFollowButton } from '@/components/details/follow-controls';
import { LINK_HEADINGS, LinkRows } from '@/components/details/link-rows';
import type { IconName } from '@/components/icons/icon';
import { Button, type ButtonVariant } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useColumnWidth } from '@/hooks/use-layout';
import { useOpenExternalUrl, useOpenUrl } from '@/hooks/use-open-url';
import type { CatalogLink, ItemDetails } from '@/lib/api/generated';
import { SPACE } from '@/lib/theme/metrics';

// These fit "Following" and "Where to watch" at font scale 1. The buttons wrap where both do not fit.
const SHORT_LABEL_MIN_WIDTH = 124;
const LONG_LABEL_MIN_WIDTH = 166;
const MAX_SERVICE_NAME_LENGTH = 14;

interface ItemButtonsProps {
  item: ItemDetails;
}

interface DirectAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface LinksButtonProps extends ItemButtonsProps {
  variant: ButtonVariant;
}

function LinksButton({ item, variant }: LinksButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const heading = LINK_HEADINGS[item.category];
  return (
    <>
      <Button {...heading} variant={variant} onPress={() => setIsSheetOpen(true)} />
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

/** Returns the user's own service or store, else the only service, if its link leads to it. */
function findServiceLink(links: CatalogLink[]): CatalogLink | undefined {
  const preferredLink = links.find(({ isPreferred }) => isPreferred);
  if (preferredLink) return preferredLink;

  const [stream, ...otherStreams] = links.filter(({ kind }) => kind === 'stream');
  const isOnlyStream = stream && otherStreams.length === 0 && !stream.isOffersPage;
  return isOnlyStream && stream.name.length <= MAX_SERVICE_NAME_LENGTH ? stream : undefined;
}

/** Returns the trailer of an item that is still to come, else its service. */
function useDirectAction({
  category,
  status,
  links,
  trailerUrl,
}: ItemDetails): DirectAction | undefined {
  const openUrl = useOpenUrl();
  const openExternalUrl = useOpenExternalUrl();
  if (trailerUrl && (status === 'coming_soon' || links.length === 0)) {
    return { label: 'Trailer', icon: 'play', onPress: () => openUrl(trailerUrl) };
  }
  const link = findServiceLink(links);
  const { icon } = LINK_HEADINGS[category];
  return link && { label: link.name, icon, onPress: () => openExternalUrl(link.url) };
}

/** Follow, beside the way to watch, read or buy the item. The second is primary once it is followed. */
export function ItemButtons({ item }: ItemButtonsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const rowWidth = useColumnWidth() - 2 * SPACE.lg;
  const scaleWidth = (width: number): number => Math.min(width * fontScale, rowWidth);
  const directAction = useDirectAction(item);
  const label = directAction?.label ?? LINK_HEADINGS[item.category].label;
  const secondButtonWidth =
    label.length <= 'Following'.length ? SHORT_LABEL_MIN_WIDTH : LONG_LABEL_MIN_WIDTH;
  const variant = item.isFollowed ? 'primary' : 'secondary';

  return (
    <XStack flexWrap="wrap" gap="sm">
      <View flexGrow={1} flexBasis={0} minWidth={scaleWidth(SHORT_LABEL_MIN_WIDTH)}>
        <DetailsFollowButton target={item} />
      </View>
      {item.customItem && (
        <View flexGrow={1} flexBasis={0} minWidth={scaleWidth(SHORT_LABEL_MIN_WIDTH)}>
          <EditCustomItemButton item={item} />
        </View>
      )}
      {!item.customItem && (directAction || item.links.length > 0) && (
        <View flexGrow={1} flexBasis={0} minWidth={scaleWidth(secondButtonWidth)}>
          {directAction ? (
            <Button {...directAction} variant={variant} />
          ) : (
            <LinksButton item={item} variant={variant} />
          )}
        </View>
      )}
    </XStack>
  );
}
