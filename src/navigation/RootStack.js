import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTheme} from 'react-native-paper';
import {NoAccessState, Page, renderScreenBoundary} from '../components';
import {useOptionalTenant} from '../context/TenantContext';

const Stack = createNativeStackNavigator();

function NoAccessScreen() {
  return (
    <Page title="No access">
      <NoAccessState />
    </Page>
  );
}

const getNoAccessScreen = () => NoAccessScreen;

/**
 * `screens` are `{name, getComponent, permission?}`. The first one opens unless `initialRouteName` is given.
 * Metro evaluates an import where it is first used, so `getComponent` defers a screen's modules until it opens.
 */
export function RootStack({screens, initialRouteName}) {
  const {navigation: navigationTheme} = useTheme();
  const tenantContext = useOptionalTenant();
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{enabled: false}}>
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenLayout={renderScreenBoundary}
        screenOptions={{headerShown: false}}>
        {screens.map(({name, getComponent, permission}) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={
              !permission || tenantContext.hasPermission(permission)
                ? getComponent
                : getNoAccessScreen
            }
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
