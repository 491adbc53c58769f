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

/** `screens` are `{name, component, permission?}`. The first one opens unless `initialRouteName` is given. */
export function RootStack({screens, initialRouteName}) {
  const {navigation: navigationTheme} = useTheme();
  const tenantContext = useOptionalTenant();
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{enabled: false}}>
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenLayout={renderScreenBoundary}
        screenOptions={{headerShown: false}}>
        {screens.map(({name, component, permission}) => (
          <Stack.Screen
            key={name}
            name={name}
            component={
              !permission || tenantContext.hasPermission(permission) ? component : NoAccessScreen
            }
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
