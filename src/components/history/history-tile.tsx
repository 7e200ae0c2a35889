import { useNavigation } from '@react-navigation/native';
import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Icon } from '@/components/icons/icon';
import { PosterTile } from '@/components/items/poster-tile';
import { LabeledGraphic } from '@/components/ui/labeled-graphic';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useDateContext } from '@/hooks/use-clock';
import type { HistoryEntry } from '@/lib/api/generated';
import { formatHistoryDay } from '@/lib/format/history';

interface HistoryTileProps {
  entry: HistoryEntry;
  width: number;
  onEditDate: (entry: HistoryEntry) => void;
}

/** The cover opens the title, and the caption edits its date. */
export function HistoryTile({ entry, width, onEditDate }: HistoryTileProps): ReactElement {
  const { navigate } = useNavigation();
  const dateContext = useDateContext();
  const { progress } = entry;

  return (
    <View>
      <PosterTile
        item={entry}
        width={width}
        progress={progress.isFinished ? undefined : progress}
        onPress={() => navigate('Item', { itemId: entry.id })}
      >
        <XStack alignItems="center" gap={5}>
          {progress.isLoved && (
            <LabeledGraphic label="Loved">
              <Icon name="heart" size={14} color="accent" />
            </LabeledGraphic>
          )}
          <Text variant="meta" flexShrink={1}>
            {formatHistoryDay(entry, dateContext)}
          </Text>
          {entry.isMarked && <Icon name="edit" size={11} color="textMuted" />}
        </XStack>
      </PosterTile>
      {entry.isMarked && (
        <Pressable
          accessibilityLabel={`Change the date of ${entry.title}`}
          onPress={() => onEditDate(entry)}
          style={{ position: 'absolute', bottom: 0, width }}
        >
          {null}
        </Pressable>
      )}
    </View>
  );
}
