import './mockNativeModules';
import {cleanup, fireEvent, screen} from '@testing-library/react-native/pure';
import {format} from 'node:util';
import {Platform} from 'react-native';
import {TENANT_SCREENS} from '../../src/navigation/tenantScreens';
import {BarPlot} from '../../src/screens/dashboard/BarPlot';
import {
  getNavigation,
  launchApp,
  openScreen,
  pressBackButton,
  pressButton,
  reportLayout,
  returnToTabs,
} from './appDriver';
import {findNativeProblems} from './findNativeProblems';
import {networkActivity} from './nativeNetworking';
import {PARAMS_BY_SCREEN} from './screenParams';
import {startBackend} from './startBackend';

const BACKEND_TIMEOUT_MS = 180_000;
const TAB_NAMES = ['Home', 'Browse', 'Inbox', 'Settings'];

const consoleMessages = [];
let backend;

/** Returns the problems of what is on screen, and those reported since the last call. */
function collectProblems() {
  return [
    ...findNativeProblems(screen.toJSON()),
    ...networkActivity.failures.splice(0),
    ...consoleMessages.splice(0),
  ];
}

beforeAll(async () => {
  // The real server answers at any moment, so updates cannot be wrapped in `act`.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
  backend = await startBackend();
}, BACKEND_TIMEOUT_MS);

afterAll(() => backend?.stopBackend());

describe('without an organisation', () => {
  afterEach(cleanup);

  test('renders Sign-in', async () => {
    await launchApp(backend.apiUrl);

    expect(screen.getByRole('button', {name: /Sign in/})).toBeTruthy();
    expect(collectProblems()).toEqual([]);
  });

  test('renders Create Organisation for a new user', async () => {
    const {credentials} = await backend.signInAs('ann@acme.example');

    await launchApp(backend.apiUrl, credentials);

    expect(screen.getByRole('button', {name: /Create organisation/})).toBeTruthy();
    expect(collectProblems()).toEqual([]);
  });
});

describe('as the admin of the demo organisation', () => {
  let admin;

  beforeAll(async () => {
    admin = await backend.signInAs('maya@harbour.example');
    await launchApp(backend.apiUrl, admin.credentials);
  });
  afterEach(returnToTabs);
  afterAll(cleanup);

  test('has params for every registered screen', () => {
    const names = TENANT_SCREENS.map(({name}) => name);

    expect(['MainTabs', ...Object.keys(PARAMS_BY_SCREEN)].sort()).toEqual(names.sort());
  });

  test('draws the charts of Home', () => {
    reportLayout(BarPlot);

    expect(screen.UNSAFE_getAllByType('RNSVGRect').length).toBeGreaterThan(5);
    expect(collectProblems()).toEqual([]);
  });

  test.each(TAB_NAMES)('renders the tab %s', async name => {
    await openScreen('MainTabs', {screen: name});

    expect(getNavigation().getState().routes[0].state.routeNames).toEqual(TAB_NAMES);
    expect(collectProblems()).toEqual([]);
  });

  const visits = Object.entries(PARAMS_BY_SCREEN).flatMap(([name, variants]) =>
    variants.map((params, index) => [name, index + 1, params]),
  );

  test.each(visits)('renders %s, variant %d', async (name, variantNumber, params) => {
    await openScreen(name, typeof params === 'function' ? await params(admin.findRecord) : params);

    expect(getNavigation().getState().routes[1].name).toBe(name);
    expect(collectProblems()).toEqual([]);
  });

  test.each([
    ['Assets', 'More actions', 'Actions'],
    ['Tickets', 'Filter', 'Filter'],
    ['Ledger', 'Filter', 'Filter'],
    ['Payroll', /^New/, /^New/],
    ['Holidays', 'New holiday', 'New holiday'],
    ['TaskForm', /^Assignee/, 'Assignee'],
    ['CreateOrganisation', /^Currency/, 'Currency'],
  ])('renders the sheet that %s opens from %s', async (screenName, buttonName, sheetTitle) => {
    await openScreen(screenName);

    await pressButton(buttonName);

    expect(screen.getByRole('heading', {name: sheetTitle})).toBeTruthy();
    expect(collectProblems()).toEqual([]);
  });

  test('asks before going back from a changed form, and leaves on Discard', async () => {
    await openScreen('TaskForm');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Order paper');

    await (Platform.OS === 'android' ? pressBackButton() : pressButton('Back'));
    await pressButton('Discard');

    expect(getNavigation().getState().routes).toHaveLength(1);
    expect(collectProblems()).toEqual([]);
  });

  test('keeps a way back from a screen that throws', async () => {
    // Without params, the screen throws when it reads the id.
    await openScreen('TaskDetail');
    expect(screen.getByText("Couldn't show this screen")).toBeTruthy();

    await pressButton('Back');

    expect(getNavigation().getState().routes).toHaveLength(1);
    expect(collectProblems()).toEqual([expect.stringContaining('TypeError')]);
  });
});

describe('as an employee', () => {
  beforeAll(async () => {
    const {credentials} = await backend.signInAs('rita@harbour.example');
    await launchApp(backend.apiUrl, credentials);
  });
  afterEach(returnToTabs);
  afterAll(cleanup);

  test.each(['MainTabs', 'Attendance', 'Leave', 'Payroll', 'Roles'])('renders %s', async name => {
    await openScreen(name);

    expect(collectProblems()).toEqual([]);
  });
});
