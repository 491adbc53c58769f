import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {memo} from 'react';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Glyph, renderScreenBoundary} from '../components';
import {BrowseScreen} from '../screens/browse/BrowseScreen';
import {DashboardScreen} from '../screens/dashboard/DashboardScreen';
import {InboxScreen} from '../screens/inbox/InboxScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {useInboxQuery} from '../services/api/inbox';
import {TYPOGRAPHY} from '../theme';

const Tabs = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 56;
const MAX_BADGE_COUNT = 99;

function buildTabOptions(iconName) {
  return {
    tabBarIcon: ({focused, color}) => (
      <Glyph name={focused ? iconName : `${iconName}-outline`} size={24} color={color} />
    ),
  };
}

function buildBadgeOptions(unreadCount) {
  if (unreadCount === 0) {
    return {};
  }
  return {
    tabBarBadge: unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
    tabBarAccessibilityLabel: `Inbox, ${unreadCount} unread`,
  };
}

function TabNavigatorContent({unreadCount}) {
  const {colors, fonts, palette} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenLayout={renderScreenBoundary}
      screenOptions={{
        headerShown: false,
        tabBarBadgeStyle: {
          start: 18,
          end: 'auto',
          fontSize: 11,
          fontFamily: fonts.labelMedium.fontFamily,
          backgroundColor: colors.primary,
          color: colors.onPrimary,
        },
        tabBarInactiveTintColor: palette.mutedText,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {...TYPOGRAPHY.badge, fontFamily: fonts.labelMedium.fontFamily},
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom},
      }}>
      <Tabs.Screen
        name="Home"
        component={DashboardScreen}
        options={buildTabOptions('home-variant')}
      />
      <Tabs.Screen
        name="Browse"
        getComponent={() => BrowseScreen}
        options={buildTabOptions('view-grid')}
      />
      <Tabs.Screen
        name="Inbox"
        getComponent={() => InboxScreen}
        options={{...buildTabOptions('inbox'), ...buildBadgeOptions(unreadCount)}}
      />
      <Tabs.Screen
        name="Settings"
        getComponent={() => SettingsScreen}
        options={buildTabOptions('cog')}
      />
    </Tabs.Navigator>
  );
}

const TabNavigator = memo(TabNavigatorContent);

/** Keeps the Inbox loaded. A refetch renders the tabs only when the unread count changes. */
export function MainTabs() {
  return <TabNavigator unreadCount={useInboxQuery().unreadItems.length} />;
}
