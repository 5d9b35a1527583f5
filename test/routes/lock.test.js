import { Keyboard, StyleSheet } from 'react-native';

import { redirectSystemPath } from '../../app/+native-intent';
import { getSettings } from '../../src/db/settings.repository';
import { PALETTE } from '../../src/theme/colors';
import {
  advanceTime,
  getControl,
  leaveApp,
  openRoute,
  press,
  pressHardwareBack,
  renderApp,
  runAction,
  screen,
  setAppState,
  testOnAndroid,
  typeText,
} from '../support/app';
import { setWriteFailure } from '../support/database';
import { buildDataset } from '../support/records';

const LOCKED_TEXT = 'Minutekeep is locked';

function renderWithLock(outcome) {
  return renderApp(buildDataset({ followUps: [{}] }), {
    settings: { lockEnabled: true },
    configure: ({ authentication }) => Object.assign(authentication, { outcome }),
  });
}

/** Unlocks at launch; every later attempt fails until the test changes `outcome`. */
async function renderUnlocked() {
  const app = await renderWithLock('success');
  app.authentication.outcome = 'failure';
  return app;
}

async function unlockApp(authentication) {
  authentication.outcome = 'success';
  await press('Try again');
}

test('a failed attempt at launch hides the records from screen readers', async () => {
  await renderWithLock('failure');

  expect(screen.getByText(LOCKED_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText('Maya')).toBeNull();
});

test('the overlay is opaque, fills the window, and is drawn after dialogs and toasts', async () => {
  await renderWithLock('failure');
  const overlay = screen.getByTestId('lock-overlay');
  const hostElements = screen.root.findAll((element) => typeof element.type === 'string');

  expect(StyleSheet.flatten(overlay.props.style)).toEqual({
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: PALETTE.page,
  });
  expect(overlay).toContainElement(hostElements.at(-1));
});

test('"Try again" unlocks on success', async () => {
  const { authentication } = await renderWithLock('failure');

  await unlockApp(authentication);

  expect(screen.getByText('Maya')).toBeOnTheScreen();
});

test('a rejected attempt leaves the app locked', async () => {
  const { authentication } = await renderWithLock('failure');
  authentication.authenticate.mockRejectedValue(new Error('unavailable'));

  await press('Try again');

  expect(screen.getByText(LOCKED_TEXT)).toBeOnTheScreen();
});

test('a second prompt is not opened while one is pending', async () => {
  const { authentication } = await renderWithLock('failure');
  authentication.authenticate.mockClear().mockReturnValue(new Promise(() => {}));

  await press('Try again');
  await press('Try again');

  expect(authentication.authenticate).toHaveBeenCalledTimes(1);
});

test.each([
  { durationMs: 59_000, isLocked: false },
  { durationMs: 61_000, isLocked: true },
  { durationMs: -5_000, isLocked: true },
])(
  'after the wall clock moves $durationMs ms in the background, isLocked is $isLocked',
  async ({ durationMs, isLocked }) => {
    await renderUnlocked();

    await leaveApp(durationMs);

    expect(screen.queryByText(LOCKED_TEXT) !== null).toBe(isLocked);
  },
);

test('setting the wall clock back does not hide a long absence', async () => {
  await renderUnlocked();
  const departureTime = Date.now();
  await setAppState('background');
  await advanceTime(120_000);

  jest.setSystemTime(departureTime + 1000);
  await setAppState('active');

  expect(screen.getByText(LOCKED_TEXT)).toBeOnTheScreen();
});

test('time spent inactive does not lock', async () => {
  await renderUnlocked();

  await setAppState('inactive');
  await advanceTime(120_000);
  await setAppState('active');

  expect(screen.queryByText(LOCKED_TEXT)).toBeNull();
});

test('a locked app stays locked after a brief absence, without prompting again', async () => {
  const { authentication } = await renderWithLock('failure');

  await leaveApp(1000);

  expect(screen.getByText(LOCKED_TEXT)).toBeOnTheScreen();
  expect(authentication.authenticate).toHaveBeenCalledTimes(1);
});

test('a slow passcode prompt that backgrounds the app does not lock it again', async () => {
  const { authentication } = await renderWithLock('failure');
  await setAppState('background');
  await advanceTime(120_000);
  await unlockApp(authentication);
  authentication.outcome = 'failure';

  await setAppState('active');

  expect(screen.queryByText(LOCKED_TEXT)).toBeNull();
});

describe('with a half-typed form', () => {
  async function typeGoal() {
    const app = await renderUnlocked();
    await openRoute('/goal/form', { childId: 'children-1' });
    await typeText('Goal', 'Half-typed');
    return app;
  }

  test('the text is kept through a lock', async () => {
    const { authentication } = await typeGoal();

    await leaveApp(61_000);
    await unlockApp(authentication);

    expect(screen.getByLabelText('Goal')).toHaveDisplayValue('Half-typed');
  });

  test('locking dismisses the keyboard', async () => {
    await typeGoal();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await leaveApp(61_000);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('locking hides an open dialog', async () => {
    await typeGoal();
    await press('Close');

    await leaveApp(61_000);

    expect(screen.queryByText('Discard changes?')).toBeNull();
  });

  testOnAndroid('the back button does nothing while locked', async () => {
    const { authentication } = await typeGoal();
    await leaveApp(61_000);

    await pressHardwareBack();
    await unlockApp(authentication);

    expect(screen.queryByText('Discard changes?')).toBeNull();
    expect(screen.getByLabelText('Goal')).toBeOnTheScreen();
  });
});

test('locking closes an open date picker', async () => {
  await renderUnlocked();
  await openRoute('/follow-up/form', { childId: 'children-1' });
  await press(/^Due date/);

  await leaveApp(61_000);

  expect(screen.queryByTestId('date-picker', { includeHiddenElements: true })).toBeNull();
});

test('a tapped reminder opens only after unlocking', async () => {
  const { authentication, reminderScheduler } = await renderWithLock('failure');

  await runAction(() => reminderScheduler.tapReminder('followUps-1'));
  expect(screen).toHavePathname('/');
  await unlockApp(authentication);

  expect(screen).toHavePathname('/follow-up/form');
});

test('links from other apps are ignored', () => {
  expect(redirectSystemPath({ path: 'minutekeep://settings', initial: true })).toBe('/');
  expect(redirectSystemPath({ path: 'minutekeep://settings', initial: false })).toBeNull();
});

test('a parent who removed the passcode can continue with the lock off', async () => {
  const { database } = await renderWithLock('no_passcode');

  await press('Continue with the lock off');

  expect(screen.getByText('Maya')).toBeOnTheScreen();
  expect(getSettings(database).lockEnabled).toBe(false);
});

test('a full disk does not shut out a parent who removed the passcode', async () => {
  const { database } = await renderWithLock('no_passcode');
  setWriteFailure(database, true);

  await press('Continue with the lock off');

  expect(screen.getByText('Maya')).toBeOnTheScreen();
});

test('an error while checking for a passcode offers no way past the lock', async () => {
  const { authentication } = await renderUnlocked();
  authentication.getCapability.mockRejectedValue(new Error('unavailable'));

  await leaveApp(61_000);

  expect(screen.getAllByRole('button')).toEqual([getControl('Try again')]);
});
