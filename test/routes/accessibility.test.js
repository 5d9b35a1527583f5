import fs from 'node:fs';

import { AccessibilityInfo } from 'react-native';

import { buildSampleDataset } from '../../dev/datasets/sampleDataset';
import {
  openRoute,
  openTab,
  press,
  renderApp,
  screen,
  selectOption,
  typeText,
} from '../support/app';
import { buildDataset, TODAY } from '../support/records';

const childId = 'children-1';
const serviceId = 'services-2';
const STATEFUL_ROLES = ['checkbox', 'radio', 'switch'];
const TABS = ['Home', 'Meetings', 'Services', 'Goals', 'Supports', 'Follow-ups', 'More'];

const PARAMS_BY_PATHNAME = {
  '/calendar': { childId },
  '/calendar/break-form': { breakId: 'schoolBreaks-1' },
  '/calendar/new-year': { childId },
  '/calendar/past-year-form': { childId, yearId: 'pastSchoolYears-1' },
  '/child/form': { childId },
  '/child/switcher': {},
  '/contact/form': { entryId: 'contactLogEntries-1' },
  '/export': { childId },
  '/follow-up/form': { followUpId: 'followUps-3' },
  '/goal/detail': { goalId: 'goals-1' },
  '/goal/form': { goalId: 'goals-1' },
  '/goal/progress-form': { goalId: 'goals-1', noteId: 'progressNotes-1' },
  '/meeting/detail': { meetingId: 'meetings-1' },
  '/meeting/form': { childId, meetingId: 'meetings-1' },
  '/meeting/prepare': { meetingId: 'meetings-2' },
  '/search': { childId },
  '/service/counting': {},
  '/service/detail': { serviceId },
  '/service/end': { serviceId },
  '/service/form': { serviceId },
  '/service/plan-form': { serviceId, priorPlanId: 'priorPlans-1' },
  '/service/plans': { serviceId },
  '/session/batch': { serviceId },
  '/session/form': { sessionId: 'sessions-1' },
  '/settings': {},
  '/settings/delete-all': {},
  '/settings/privacy': {},
  '/support/form': { supportId: 'supports-4' },
};

function getText(element) {
  if (typeof element === 'string') return element;
  return element.props['aria-hidden'] ? '' : element.children.map(getText).join('');
}

function describeDefect(control) {
  const { role, accessibilityLabel, accessibilityState } = control.props;
  const name = accessibilityLabel ?? control.props['aria-label'] ?? getText(control);
  if (!name) return `${role ?? control.type} has no name`;
  if (!role && control.type !== 'TextInput') return `${name} has no role`;
  if (STATEFUL_ROLES.includes(role) && typeof accessibilityState.checked !== 'boolean')
    return `${name} has no state`;
  return null;
}

function expectAccessibleControls() {
  const controls = screen.root.findAll(
    ({ type, props }) => type === 'TextInput' || (type === 'View' && Boolean(props.onClick)),
  );

  expect(controls.length).toBeGreaterThan(0);
  expect(controls.map(describeDefect).filter(Boolean)).toEqual([]);
}

test('this file covers every pushed screen', () => {
  const pathnames = fs
    .readdirSync('app', { recursive: true })
    .filter((file) => /^[a-z].*\.js$/.test(file))
    .map((file) => `/${file.replaceAll('\\', '/').replace(/(\/index)?\.js$/, '')}`);

  expect(pathnames.sort()).toEqual(Object.keys(PARAMS_BY_PATHNAME));
});

test.each(TABS)('every control on the %s tab has a role, a name and its state', async (title) => {
  await renderApp(buildSampleDataset(TODAY));

  await openTab(title);

  expectAccessibleControls();
});

test.each(Object.entries(PARAMS_BY_PATHNAME))(
  'every control on %s has a role, a name and its state',
  async (pathname, params) => {
    await renderApp(buildSampleDataset(TODAY));

    await openRoute(pathname, params);

    expect(screen).toHavePathname(pathname);
    expectAccessibleControls();
  },
);

test('every control in the contact log has a role, a name and its state', async () => {
  await renderApp(buildSampleDataset(TODAY));
  await openTab('Meetings');

  await selectOption('Contact log');

  expectAccessibleControls();
});

test.each([false, true])(
  'every first-run control has a role and a name when disclaimerAccepted is %s',
  async (disclaimerAccepted) => {
    await renderApp(undefined, { settings: { disclaimerAccepted } });

    expectAccessibleControls();
  },
);

test('a field error is announced', async () => {
  await renderApp(buildDataset({ services: [{}] }));
  await press('Log a session of Speech');

  await typeText('Minutes', '700');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter 1 to 600 minutes');
});

test('a toast is announced', async () => {
  await renderApp(buildDataset({ services: [{}] }));
  await press('Log a session of Speech');

  await press('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Session logged');
});
