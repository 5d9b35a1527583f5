import { test } from './fixtures';

test.beforeEach(({ preview }) => preview.open('/?sample=1'));

test('home and children', async ({ preview, capture }) => {
  await preview.getText('Minutes this week').waitFor();
  await capture('home', 2);
  await preview.press('Log a session of Occupational therapy');
  await capture('session-form');
  await preview.press('Save');
  await capture('home-logged');
  await preview.press('Maya, switch child');
  await capture('child-switcher');
  await preview.press('Edit Maya');
  await capture('child-form', 2);
  await preview.press('Delete profile');
  await capture('child-delete');
});

test('services', async ({ preview, capture }) => {
  await preview.openTab('Services');
  await capture('services');
  await preview.press('Month', 'radio');
  await preview.press('Previous month');
  await capture('services-month');
  await preview.press(/^Speech therapy/);
  await capture('service-detail', 2);
  await preview.press('Show figures');
  await capture('service-figures');
  await preview.press('How it’s counted');
  await capture('service-counting');
  await preview.goBack();
  await preview.press('Custom', 'radio');
  await preview.pickDate('To', '2026-01-01');
  await capture('service-range-invalid');
  await preview.press('Log session');
  await preview.press('Missed', 'radio');
  await preview.type('Minutes', '700');
  await capture('session-form-invalid');
});

test('plans', async ({ preview, capture }) => {
  await preview.press(/^Reading support/);
  await preview.press('Plans');
  await capture('service-plans');
  await preview.press(/^90 min/);
  await capture('service-plan-form');
  await preview.goBack();
  await preview.press('Change the plan');
  await capture('service-form');
  await preview.type('Planned minutes', '150');
  await preview.press('The plan changed', 'radio');
  await capture('service-form-change', 2);
  await preview.press('Save');
  await preview.goBack();
  await preview.press('End service');
  await capture('service-end');
  await preview.press('End service');
  await preview.goBack();
  await preview.openTab('Services');
  await capture('services-ended', 2);
});

test('log several', async ({ preview, capture }) => {
  await preview.press(/^Counseling/);
  await preview.press('Log several');
  await capture('session-batch-empty');
  await preview.press('Wed', 'checkbox');
  await preview.press('Fri', 'checkbox');
  await preview.press('Wed, Jan 6, 2027: Missed', 'radio');
  await capture('session-batch', 2);
});

test('calendar', async ({ preview, capture }) => {
  await preview.openTab('More');
  await capture('more');
  await preview.press(/^School calendar/);
  await capture('calendar');
  await preview.press(/School closed/);
  await capture('calendar-break-form');
  await preview.goBack();
  await preview.press(/^2025–26/);
  await capture('calendar-past-year-form');
  await preview.goBack();
  await preview.press('Start new school year');
  await preview.pickDate('Start date', '2027-05-01');
  await capture('calendar-new-year-invalid');
});

test('goals and supports', async ({ preview, capture }) => {
  await preview.openTab('Supports');
  await capture('supports');
  await preview.press('Add document');
  await capture('support-form');
  await preview.goBack();
  await preview.openTab('Goals');
  await capture('goals', 2);
  await preview.press(/^Reading fluency/);
  await capture('goal-detail', 2);
  await preview.press('Rating', 'radio');
  await capture('goal-detail-rating');
  await preview.press('Edit');
  await capture('goal-form', 2);
  await preview.goBack();
  await preview.press('Add progress note');
  await preview.type('Measured value', 'fast');
  await capture('progress-form-invalid');
});

test('meetings', async ({ preview, capture }) => {
  await preview.press('Prepare');
  await capture('prepare', 3);
  await preview.goBack();
  await preview.openTab('Meetings');
  await capture('meetings');
  await preview.press('Contact log', 'radio');
  await capture('contact-log');
  await preview.press('Log contact');
  await capture('contact-form');
  await preview.goBack();
  await preview.press('Meetings', 'radio');
  await preview.press(/Amendment meeting/);
  await capture('meeting-detail');
  await preview.press('Edit');
  await capture('meeting-form');
  await preview.press('Convert to follow-up');
  await capture('meeting-form-action-items');
  await preview.goBack();
  await capture('discard-dialog');
});

test('follow-ups and search', async ({ preview, capture }) => {
  await preview.press('Search');
  await capture('search-empty');
  await preview.page.getByRole('searchbox').fill('read');
  await capture('search', 2);
  await preview.page.getByRole('searchbox').fill('zzz');
  await capture('search-no-matches');
  await preview.goBack();
  await preview.openTab('Follow-ups');
  await capture('follow-ups');
  await preview.press(/^Ask for the draft IEP/);
  await capture('follow-up-form', 2);
  await preview.press(/^Due date:/);
  await capture('date-picker');
  await preview.press('Cancel');
  await preview.goBack();
  await preview.press(/^Overdue/, 'radio');
  await capture('follow-ups-overdue');
  await preview.press('Completed', 'radio');
  await capture('follow-ups-completed');
});

test('export and settings', async ({ preview, capture }) => {
  await preview.openExport();
  await capture('export', 2);
  await preview.press(/^Export backup/);
  await capture('backup-confirmation');
  await preview.press('Not saved');
  await preview.goBack();
  await preview.press(/^Settings/);
  await capture('settings');
  await preview.press(/^Privacy/);
  await capture('privacy');
  await preview.goBack();
  await preview.press(/^Delete all data/);
  await capture('delete-all');
});
