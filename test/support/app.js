// Runs the real routes on real SQLite, and operates them by role and name.
import Ionicons from '@expo/vector-icons/Ionicons';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, BackHandler, Platform } from 'react-native';

import { updateSettings } from '../../src/db/settings.repository';
import { AdaptersContext } from '../../src/hooks/useDependencies';
import { toTimestamp } from '../../src/utils/dates';
import { openScreen } from '../../src/utils/navigation';
import { createFakeAdapters, createPickedFile } from '../fakes/fakeAdapters';
import { createDatabase } from './database';
import { TODAY } from './records';

const SETTLE_MS = 50;
const listenersByEmitter = new Map([
  [AppState, []],
  [BackHandler, []],
]);

beforeAll(async () => {
  await Ionicons.loadFont();
  for (const [emitter, listeners] of listenersByEmitter) {
    emitter.addEventListener = (eventName, listener) => {
      listeners.push(listener);
      return {
        remove: () =>
          listeners.includes(listener) && listeners.splice(listeners.indexOf(listener), 1),
      };
    };
  }
});

export async function advanceTime(durationMs = SETTLE_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then lets the renders, promises and short timers that it causes finish. */
export async function runAction(action) {
  // A handler's promise may wait on fake timers, so it is not awaited.
  await act(async () => {
    action();
  });
  await advanceTime();
}

/** Starts the app on existing `adapters`, as after the OS ended it. */
export async function launchApp(adapters) {
  renderRouter('./app', {
    wrapper: ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>,
  });
  await advanceTime();
}

/** Without a `dataset` the app is a fresh install. `configure(adapters)` runs before launch. */
export async function renderApp(
  dataset,
  { settings, now = toTimestamp(TODAY, '12:00'), configure } = {},
) {
  jest.useFakeTimers({ now: new Date(now) });
  const database = createDatabase(dataset);
  updateSettings(database, { disclaimerAccepted: Boolean(dataset), ...settings });
  const adapters = createFakeAdapters(database);
  configure?.(adapters);
  await launchApp(adapters);
  return { ...adapters, adapters, database };
}

export function getControl(name, role = 'button') {
  return screen.getByRole(role, { name });
}

export function press(name, role) {
  const control = getControl(name, role);
  return runAction(() => fireEvent.press(control));
}

export function selectOption(name) {
  return press(name, 'radio');
}

export function openTab(title) {
  return press(new RegExp(`^${title}`), 'tab');
}

export function openRoute(pathname, params) {
  return runAction(() => openScreen(pathname, params));
}

export function typeText(label, text) {
  return runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Opens the picker of the date or time field `label`, and confirms a local date and time. */
export async function pickDate(label, date, time = '12:00') {
  await press(new RegExp(`^${label}:`));
  await runAction(() =>
    screen.getByTestId('date-picker').props.onConfirm(new Date(toTimestamp(date, time))),
  );
}

export async function importFile(files, bytes) {
  files.pickFile.mockResolvedValueOnce(createPickedFile(bytes));
  await press(/Import backup/);
}

export function setAppState(state) {
  return runAction(() =>
    [...listenersByEmitter.get(AppState)].forEach((listener) => listener(state)),
  );
}

/** Sends the app to the background for `durationMs`, during which no timer runs. */
export async function leaveApp(durationMs) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}

/** Android calls the newest listener first, until one returns true. */
export function pressHardwareBack() {
  return runAction(() =>
    [...listenersByEmitter.get(BackHandler)].reverse().some((listener) => listener()),
  );
}

/** Drags the row that contains `text` to the left, through the row's own gesture handlers. */
export async function swipeLeft(text) {
  let row = screen.getByText(text);
  while (!row.props.manipulationModes) row = row.parent;

  function createTouchEvent(currentPageX, previousPageX, timestamp) {
    const touch = {
      touchActive: true,
      currentPageX,
      previousPageX,
      currentPageY: 0,
      previousPageY: 0,
      currentTimeStamp: timestamp,
    };
    return {
      nativeEvent: {},
      touchHistory: {
        numberActiveTouches: 1,
        indexOfSingleActiveTouch: 0,
        mostRecentTimeStamp: timestamp,
        touchBank: [touch],
      },
    };
  }
  await runAction(() => {
    row.props.onResponderGrant(createTouchEvent(300, 300, 1));
    row.props.onResponderMove(createTouchEvent(280, 300, 100));
    row.props.onResponderMove(createTouchEvent(150, 280, 200));
    row.props.onResponderRelease(createTouchEvent(150, 150, 300));
  });
  await advanceTime(1500);
}

export function testOnAndroid(name, testFunction) {
  if (Platform.OS === 'android') test(name, testFunction);
}

export { screen };
