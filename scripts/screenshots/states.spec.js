import fs from 'node:fs';

import { buildLongTextDataset } from '../../dev/datasets/longTextDataset';
import { serializeBackup } from '../../src/domain/backup/backupFormat';
import { TODAY } from '../../test/e2e/PreviewPage';
import { test } from './fixtures';

const TABS = ['Meetings', 'Services', 'Goals', 'Supports', 'Follow-ups'];

test('a fresh install', async ({ preview, capture }) => {
  await preview.open();
  await preview.getText('Before you start').waitFor();
  await capture('welcome');
  await preview.press('I understand');
  await capture('first-child');
  await preview.press('Create child profile');
  await preview.pickDate('School year ends', '2026-01-01');
  await capture('child-form-invalid');
  await preview.pickDate('School year ends', '2027-06-11');
  await preview.type('Name or nickname', 'Maya');
  await preview.press('Save');
  await preview.getText('Profile saved').waitFor({ state: 'hidden' });
  await capture('empty-home');
  for (const tab of TABS) {
    await preview.openTab(tab);
    await capture(`empty-${tab.toLowerCase()}`);
  }
  await preview.openTab('Services');
  await preview.press('Add service');
  await capture('empty-service-form');
  await preview.press('Speech therapy');
  await preview.type('Planned minutes', '60');
  await preview.press('Save');
  await preview.press(/^Speech therapy/);
  await capture('empty-service-detail');
  await preview.press('Log session');
  await preview.press('Save');
  await capture('service-detail-first-session');
});

test('very long text', async ({ preview, capture }) => {
  await preview.open();
  await preview.startFromBackup(
    serializeBackup(buildLongTextDataset(TODAY), `${TODAY}T12:00:00.000Z`),
  );
  await preview.getText('Backup restored').waitFor({ state: 'hidden' });
  await capture('long-home');
  for (const tab of TABS) {
    await preview.openTab(tab);
    await capture(`long-${tab.toLowerCase()}`);
  }
  for (const [tab, name] of [
    ['Meetings', /Amendment/],
    ['Services', /^Speech/],
    ['Goals', /^Reading/],
  ]) {
    await preview.openTab(tab);
    await preview.press(name);
    await capture(`long-${tab.toLowerCase()}-detail`);
    await preview.goBack();
  }
});

test('import', async ({ preview, capture }) => {
  await preview.open('/?sample=1');
  await preview.openExport();
  await preview.pickBackup(fs.readFileSync('test/fixtures/backups/valid_spec_fields_only.json'));
  await preview.getText('Import this backup?').waitFor();
  await capture('import-preview');
  await preview.press('Cancel');
  await preview.pickBackup(fs.readFileSync('test/fixtures/backups/invalid_calendar_date.json'));
  await preview.getText('valid backup').waitFor();
  await capture('import-error');
});

test('the lock', async ({ preview, page, capture }) => {
  await preview.open('/?sample=1');
  await preview.openTab('More');
  await preview.press(/^Settings/);
  page.once('dialog', (dialog) => dialog.accept());
  await preview.press('Lock Minutekeep', 'switch');
  await capture('settings-lock-on');
  await preview.open();
  await preview.getText('Minutekeep is locked').waitFor();
  await capture('locked');
  await preview.open('/?passcode=none&notifications=denied');
  await preview.getText('no passcode').waitFor();
  await capture('locked-no-passcode');
  await preview.press('Continue with the lock off');
  await preview.openTab('More');
  await preview.press(/^Settings/);
  await capture('settings-unavailable');
  await preview.goBack();
  await preview.openTab('Follow-ups');
  await preview.press(/^Ask for the draft IEP/);
  await capture('follow-up-permission-denied', 2);
});

test('notices on Home', async ({ preview, capture }) => {
  await preview.open('/?sample=1');
  await preview.press('Log a session of Counseling');
  await preview.press('Save');
  await preview.openTab('Meetings');
  await preview.press('Add meeting');
  await preview.type('Concerns', 'Homework takes too long');
  await preview.page.waitForTimeout(1000);
  await preview.open('/', '2027-07-20');
  await preview.getText('weren’t saved').waitFor();
  await capture('home-notices', 2);
  await preview.press('Open draft');
  await capture('meeting-draft');
});

test('failures', async ({ preview, capture }) => {
  await preview.open('/?sample=1&fault=write');
  await preview.press('Log a session of Counseling');
  await preview.press('Save');
  await capture('save-failure');
  await preview.goBack();
  await preview.openTab('Follow-ups');
  await preview.press('Collect work samples', 'checkbox');
  await capture('write-failure-toast');
  await preview.open('/?fault=open');
  await preview.getText('couldn’t be opened').waitFor();
  await capture('database-error');
});
