import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/icons/icon';
import { TEXT_STYLES } from '@/components/ui/text';
import { useToastsAboveTabBar } from '@/components/ui/toaster';
import { useFeedUnseenCount } from '@/hooks/queries/use-feed';
import { useColors } from '@/hooks/use-colors';
import { useTabBarStyle } from '@/hooks/use-tab-bar-style';
import { formatBadgeCount, formatBadgeLabel } from '@/lib/format/badges';
import { FONT_FAMILIES } from '@/lib/theme/fonts';
import { BriefScreen } from '@/screens/brief/brief-screen';
import { CatalogChangesScreen } from '@/screens/catalog-changes/catalog-changes-screen';
import { SuggestionsScreen } from '@/screens/suggestions/suggestions-screen';
import { TogetherScreen } from '@/screens/together/together-screen';
import { UpNextScreen } from '@/screens/up-next/up-next-screen';

import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={24} color={focused ? 'accent' : 'textMuted'} />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const colors = useColors();
  const tabBarStyle = useTabBarStyle();
  const unseenCount = useFeedUnseenCount();
  useToastsAboveTabBar();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        // The font file carries the weight.
        tabBarLabelStyle: { ...TEXT_STYLES.caption, fontWeight: 'normal' },
        tabBarStyle,
      }}
    >
      <Tab.Screen
        name="Brief"
        component={BriefScreen}
        options={createTabOptions('My Brief', 'brief')}
      />
      <Tab.Screen
        name="UpNext"
        component={UpNextScreen}
        options={createTabOptions('Up Next', 'playCircle')}
      />
      <Tab.Screen
        name="Suggestions"
        component={SuggestionsScreen}
        options={createTabOptions('For You', 'compass')}
      />
      <Tab.Screen
        name="CatalogChanges"
        component={CatalogChangesScreen}
        options={createTabOptions('News', 'news')}
      />
      <Tab.Screen
        name="Together"
        component={TogetherScreen}
        options={{
          ...createTabOptions('Together', 'users'),
          tabBarAccessibilityLabel: formatBadgeLabel('Together', unseenCount),
          tabBarBadge: unseenCount > 0 ? formatBadgeCount(unseenCount) : undefined,
          tabBarBadgeStyle: {
            end: -10,
            fontFamily: FONT_FAMILIES.semibold,
            fontSize: 11,
            color: colors.onAccent,
            backgroundColor: colors.accent,
          },
        }}
      />
    </Tab.Navigator>
  );
}
