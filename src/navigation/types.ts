import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Mutation } from '@/lib/offline/mutations';

export type TogetherSection = 'household' | 'friends' | 'feed' | 'reading';

export type TabParamList = {
  Brief: { query?: string } | undefined;
  UpNext: undefined;
  Suggestions: undefined;
  CatalogChanges: undefined;
  Together: { section: TogetherSection } | undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  About: undefined;
  Account: undefined;
  BlockedUsers: undefined;
  BookPicker: undefined;
  Calendar: undefined;
  CalendarSubscription: undefined;
  /** Moves the event location `locationId`, or adds one. */
  CityPicker: { locationId: string } | undefined;
  Creator: { creatorId: string };
  EventLocations: undefined;
  FriendList: { friendId: string };
  History: { period: 'all_time' } | undefined;
  HouseholdSettings: undefined;
  Import: undefined;
  ImportDetails: { importId: string };
  ImportEntries: { importId: string };
  ImportProblems: { importId: string };
  Item: { itemId: string };
  MemberSet: { memberIds: string[] };
  MyList: undefined;
  /** `refusedMutations` were refused at the follow limit; a purchase sends them again. */
  Paywall: { refusedMutations: Mutation[] } | undefined;
  Region: undefined;
  ReleasePreferences: undefined;
  ScanInvite: undefined;
  ServicePicker: undefined;
  Settings: undefined;
  ShareList: undefined;
  WeeklyBrief: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
