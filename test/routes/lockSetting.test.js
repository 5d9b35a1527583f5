import { getSettings } from '../../src/db/settings.repository';
import { getControl, openRoute, press, renderApp, screen } from '../support/app';
import { buildDataset } from '../support/records';

async function openSettings(outcome, lockEnabled) {
  const app = await renderApp(buildDataset(), {
    settings: { lockEnabled },
    configure: ({ authentication }) => Object.assign(authentication, { outcome }),
  });
  await openRoute('/settings');
  return app;
}

test.each([true, false])(
  'the lock setting stays %s when authentication fails',
  async (lockEnabled) => {
    const { authentication, database } = await openSettings('success', lockEnabled);
    authentication.outcome = 'failure';

    await press('Lock Minutekeep', 'switch');

    expect(getSettings(database).lockEnabled).toBe(lockEnabled);
  },
);

test('turning the lock on hides the app-switcher picture and does not lock at once', async () => {
  const { screenCapture } = await openSettings('success', false);

  await press('Lock Minutekeep', 'switch');

  expect(screenCapture.setProtected).toHaveBeenLastCalledWith(true);
  expect(getControl('Lock Minutekeep', 'switch')).toBeChecked();
});

test('the switch is disabled with an explanation on a phone with no passcode', async () => {
  await openSettings('no_passcode', false);

  expect(getControl('Lock Minutekeep', 'switch')).toBeDisabled();
  expect(screen.getByText(/This phone has no passcode/)).toBeOnTheScreen();
});
