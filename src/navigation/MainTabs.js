import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Glyph} from '../components';
import {BrowseScreen} from '../screens/browse/BrowseScreen';
import {DashboardScreen} from '../screens/dashboard/DashboardScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {TYPOGRAPHY} from '../theme';

const Tabs = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 56;

function buildTabOptions(iconName) {
  return {
    tabBarIcon: ({focused, color}) => (
      <Glyph name={focused ? iconName : `${iconName}-outline`} size={24} color={color} />
    ),
  };
}

export function MainTabs() {
  const {fonts, palette} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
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
      <Tabs.Screen name="Browse" component={BrowseScreen} options={buildTabOptions('view-grid')} />
      <Tabs.Screen name="Settings" component={SettingsScreen} options={buildTabOptions('cog')} />
    </Tabs.Navigator>
  );
}
