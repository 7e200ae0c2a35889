import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { PeopleAvatars } from '@/components/people/people-avatars';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useJoinCodeSharing } from './use-join-code-sharing';
import type { Household } from '@/lib/api/generated';
import { formatNames } from '@/lib/format/viewing-groups';
import { COMPACT_MAX_FONT_SCALE, SIZE } from '@/lib/theme/metrics';

import { JoinCodeText } from './join-code-text';

const LARGE_AVATAR_MAX_COUNT = 3;
const LARGE_AVATAR_MIN_WIDTH = 360;
const SMALL_AVATAR_SIZE = 30;
const SMALL_AVATAR_SLOT_WIDTH = 36;
// The gutters, the card's padding, the copy button and the gaps around it.
const FIXED_WIDTH = 112;
const JOIN_CODE_WIDTH = 84;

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
  const joinCodeWidth = JOIN_CODE_WIDTH * Math.min(fontScale, COMPACT_MAX_FONT_SCALE);
  const slotCount = Math.floor((width - FIXED_WIDTH - joinCodeWidth) / SMALL_AVATAR_SLOT_WIDTH);
  const avatarCount = members.length > slotCount ? slotCount - 1 : members.length;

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
        <XStack alignItems="center" gap="sm">
          <PeopleAvatars
            people={members.slice(0, avatarCount)}
            size={hasLargeAvatars ? SIZE.sm : SMALL_AVATAR_SIZE}
          />
          {avatarCount < members.length && (
            <Text variant="label" color="textMuted" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {`+${members.length - avatarCount}`}
            </Text>
          )}
        </XStack>
      </Pressable>
      <YStack alignItems="flex-end">
        <Text variant="meta" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          Join code
        </Text>
        <JoinCodeText joinCode={joinCode} />
      </YStack>
      <IconButton icon="copy" accessibilityLabel="Copy join code" onPress={copyJoinCode} />
    </XStack>
  );
}
