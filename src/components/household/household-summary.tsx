import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { PeopleAvatars } from '@/components/people/people-avatars';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useJoinCodeSharing } from '@/hooks/use-join-code-sharing';
import type { Household } from '@/lib/api/generated';
import { formatNames } from '@/lib/format/viewing-groups';
import { COMPACT_MAX_FONT_SCALE, SIZE } from '@/lib/theme/metrics';

const LARGE_AVATAR_MAX_COUNT = 3;
const LARGE_AVATAR_MIN_WIDTH = 360;
const SMALL_AVATAR_SIZE = 30;

interface HouseholdSummaryProps {
  household: Household;
}

/** The members and the join code. */
export function HouseholdSummary({ household }: HouseholdSummaryProps): ReactElement {
  const navigation = useNavigation();
  const { copyJoinCode } = useJoinCodeSharing(household);
  const { width, fontScale } = useWindowDimensions();
  const { members, joinCode } = household;
  const hasLargeAvatars =
    members.length <= LARGE_AVATAR_MAX_COUNT && width / fontScale >= LARGE_AVATAR_MIN_WIDTH;

  return (
    <XStack
      alignItems="center"
      gap="sm"
      paddingHorizontal="md"
      paddingVertical={10}
      borderRadius="lg"
      backgroundColor="surface"
    >
      <Pressable
        accessibilityLabel={`Members: ${formatNames(members)}`}
        feedback="opacity"
        onPress={() => navigation.navigate('HouseholdSettings')}
        style={{ flex: 1 }}
      >
        <PeopleAvatars people={members} size={hasLargeAvatars ? SIZE.sm : SMALL_AVATAR_SIZE} />
      </Pressable>
      <YStack alignItems="flex-end">
        <Text variant="meta" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          Join code
        </Text>
        <Text
          variant="code"
          aria-label={Array.from(joinCode).join(' ')}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {joinCode}
        </Text>
      </YStack>
      <IconButton icon="copy" accessibilityLabel="Copy join code" onPress={copyJoinCode} />
    </XStack>
  );
}
