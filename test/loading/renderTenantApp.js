/* global jest */
import '@shopify/flash-list/jestSetup';
import {createNavigationContainerRef, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, render} from '@testing-library/react-native';
import {Profiler} from 'react';
import {PaperProvider} from 'react-native-paper';
import {TenantProvider} from '../../src/context/TenantContext';
import {UserSessionContext} from '../../src/context/UserSessionContext';
import {DashboardScreen} from '../../src/screens/dashboard/DashboardScreen';
import {TASK_SCREENS} from '../../src/screens/tasks';
import {LIGHT_THEME} from '../../src/theme/themes';
import {buildResponse, createFakeApi} from '../support/createFakeApi';
import {advanceTime, createSignedInPhone} from '../support/createTestPhone';

const mockServices = {config: {}, platformAdapters: {datePicker: {}, location: {}}};
const mockSocketListeners = {};
const mockRenderedTexts = [];

jest.mock('../../src/context/ServicesContext', () => ({
  useServices: () => mockServices,
  usePlatformAdapters: () => mockServices.platformAdapters,
  useIsOnline: () =>
    require('../../src/hooks/useStore').useStore(
      mockServices.connectivity.store,
      state => state.isOnline,
    ),
}));
jest.mock('socket.io-client', () => ({
  io: () => ({
    on: (event, listener) => (mockSocketListeners[event] = listener),
    connect() {},
    disconnect() {},
  }),
}));
jest.mock('../../src/components/AppText', () => {
  const {AppText} = jest.requireActual('../../src/components/AppText');
  return {
    AppText(props) {
      mockRenderedTexts.push([props.children].flat().join(''));
      return <AppText {...props} />;
    },
  };
});

const Stack = createNativeStackNavigator();
const SCREENS = [{name: 'Home', getComponent: () => DashboardScreen}, ...TASK_SCREENS];
const MEMBERSHIP = {
  tenantId: 'acme',
  employeeId: 'employee',
  role: {
    permissions: {tasks: ['view', 'create', 'edit'], attendance: ['view', 'create']},
    scopes: {attendance: 'own'},
  },
  tenant: {
    id: 'acme',
    name: 'Acme',
    planStatus: 'active',
    lateThreshold: '09:15',
    workWeek: [1, 2, 3, 4, 5],
    createdAt: '2025-01-01T00:00:00Z',
    utcOffsets: [{from: '2026-01-01T00:00:00Z', minutes: 0}],
  },
};

export const advanceAppTime = (durationMs = 500) => act(() => advanceTime(durationMs));

export function buildTask(id) {
  return {
    id,
    title: `Task ${id}`,
    status: 'todo',
    priority: 'med',
    assigneeId: 'ann',
    dueDate: null,
  };
}

function createApi(dashboard) {
  const api = createFakeApi();
  // Copies, as a network gives, so that no test passes on the fake's own object identities.
  const answerRoute = (route, getBody) =>
    api.interceptRequests(
      route,
      handle => buildResponse(JSON.parse(JSON.stringify(getBody(handle)))),
      Infinity,
    );
  const user = {id: 'ann', displayName: 'Ann Lee'};
  answerRoute('get /me', () => ({user, memberships: [MEMBERSHIP], invites: []}));
  answerRoute('get /dashboard', () => dashboard);
  answerRoute('get /tasks', handle => handle().data);
  answerRoute('get /attendance/history', () => ({days: []}));
  for (const path of ['members', 'employees', 'projects', 'accounts']) {
    answerRoute(`get /directory/${path}`, () => ({items: [], nextCursor: null}));
  }
  answerRoute('get /custom-fields', () => ({items: [], nextCursor: null}));
  ['b', 'c', 'd'].forEach(id => api.tasks.set(id, buildTask(id)));
  return api;
}

/** The Dashboard and the task screens on the app's real services, at 08:00 on 2 February 2026. */
export async function createTenantApp() {
  jest.useFakeTimers({now: new Date('2026-02-02T08:00:00Z')});
  const dashboard = {
    populatedTables: ['tasks'],
    attendance: {ownRecords: [], ownDays: [], rosterCounts: null},
    tasks: {openCount: 3, nextTasks: [buildTask('next')]},
  };
  const api = createApi(dashboard);
  const phone = await createSignedInPhone();
  const navigation = createNavigationContainerRef();
  const committedScreens = new Set();
  mockServices.connectivity = phone.connectivity;

  const profileScreen = ({route, children}) => (
    <Profiler id={route.name} onRender={name => committedScreens.add(name)}>
      {children}
    </Profiler>
  );

  async function renderApp() {
    render(
      <PaperProvider theme={LIGHT_THEME}>
        <UserSessionContext value={phone.session}>
          <TenantProvider membership={MEMBERSHIP}>
            <NavigationContainer ref={navigation}>
              <Stack.Navigator screenLayout={profileScreen}>
                {SCREENS.map(({name, getComponent}) => (
                  <Stack.Screen key={name} name={name} getComponent={getComponent} />
                ))}
              </Stack.Navigator>
            </NavigationContainer>
          </TenantProvider>
        </UserSessionContext>
      </PaperProvider>,
    );
    await advanceAppTime(0);
  }

  async function emitSocketEvent(event, payload) {
    await act(async () => mockSocketListeners[event](payload));
    await advanceAppTime();
  }

  async function openScreen(name, params) {
    await act(async () => navigation.navigate(name, params));
    await advanceAppTime();
  }

  /** Returns the screens in which React committed during `runAction`, and each text that it rendered. */
  async function recordRenders(runAction) {
    committedScreens.clear();
    mockRenderedTexts.length = 0;
    await runAction();
    return {screens: [...committedScreens], texts: [...new Set(mockRenderedTexts)]};
  }

  const {location} = mockServices.platformAdapters;
  return {api, dashboard, location, phone, renderApp, emitSocketEvent, openScreen, recordRenders};
}
