import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactElement } from 'react';

import { AboutScreen } from '@/screens/account/about-screen';
import { AccountScreen } from '@/screens/account/account-screen';
import { CalendarScreen } from '@/screens/calendar/calendar-screen';
import { CalendarSubscriptionScreen } from '@/screens/calendar/calendar-subscription-screen';
import { CreatorScreen } from '@/screens/creator/creator-screen';
import { CityPickerScreen } from '@/screens/event-locations/city-picker-screen';
import { EventLocationsScreen } from '@/screens/event-locations/event-locations-screen';
import { BlockedUsersScreen } from '@/screens/friends/blocked-users-screen';
import { FriendListScreen } from '@/screens/friends/friend-list-screen';
import { ScanInviteScreen } from '@/screens/friends/scan-invite-screen';
import { HistoryScreen } from '@/screens/history/history-screen';
import { HouseholdSettingsScreen } from '@/screens/household/household-settings-screen';
import { MemberSetScreen } from '@/screens/household/member-set-screen';
import { ImportScreen } from '@/screens/imports/import-screen';
import { ImportDetailsScreen } from '@/screens/imports/import-details-screen';
import { ImportEntriesScreen } from '@/screens/imports/import-entries-screen';
import { ImportProblemsScreen } from '@/screens/imports/import-problems-screen';
import { MyListScreen } from '@/screens/my-list/my-list-screen';
import { PaywallScreen } from '@/screens/paywall/paywall-screen';
import { BookPickerScreen } from '@/screens/reading-groups/book-picker-screen';
import { ReleasePreferencesScreen } from '@/screens/release-preferences/release-preferences-screen';
import { ServicePickerScreen } from '@/screens/release-preferences/service-picker-screen';
import { RegionScreen } from '@/screens/settings/region-screen';
import { SettingsScreen } from '@/screens/settings/settings-screen';
import { ShareListScreen } from '@/screens/share-list/share-list-screen';
import { ItemScreen } from '@/screens/item/item-screen';
import { WeeklyBriefScreen } from '@/screens/weekly-brief/weekly-brief-screen';

import { TabNavigator } from './tab-navigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export const RootNavigator = memo(function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
      <Stack.Screen name="BookPicker" component={BookPickerScreen} />
      <Stack.Screen
        name="Calendar"
        component={CalendarScreen}
        // A swipe on the grid changes the month, so only a swipe from the edge goes back.
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="CalendarSubscription" component={CalendarSubscriptionScreen} />
      <Stack.Screen name="CityPicker" component={CityPickerScreen} />
      <Stack.Screen name="Creator" component={CreatorScreen} />
      <Stack.Screen name="EventLocations" component={EventLocationsScreen} />
      <Stack.Screen name="FriendList" component={FriendListScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="HouseholdSettings" component={HouseholdSettingsScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="ImportDetails" component={ImportDetailsScreen} />
      <Stack.Screen name="ImportEntries" component={ImportEntriesScreen} />
      <Stack.Screen name="ImportProblems" component={ImportProblemsScreen} />
      <Stack.Screen name="Item" component={ItemScreen} />
      <Stack.Screen name="MemberSet" component={MemberSetScreen} />
      <Stack.Screen name="MyList" component={MyListScreen} />
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Screen name="Region" component={RegionScreen} />
      <Stack.Screen name="ReleasePreferences" component={ReleasePreferencesScreen} />
      <Stack.Screen name="ScanInvite" component={ScanInviteScreen} />
      <Stack.Screen name="ServicePicker" component={ServicePickerScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="ShareList" component={ShareListScreen} />
      <Stack.Screen name="WeeklyBrief" component={WeeklyBriefScreen} />
    </Stack.Navigator>
  );
});
