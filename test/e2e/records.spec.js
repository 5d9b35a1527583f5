import fs from 'node:fs';

import { expect, test } from './fixtures';

async function exportRecords(preview) {
  await preview.openExport();
  const downloadPromise = preview.page.waitForEvent('download');
  await preview.press(/^Export backup/);
  const text = fs.readFileSync(await (await downloadPromise).path(), 'utf8');
  await preview.press('Yes, it’s saved');
  await preview.goBack();
  return text;
}

async function deleteAllData(preview) {
  await preview.press(/^Settings/);
  await preview.press(/^Delete all data/);
  await preview.type('Type DELETE to confirm', 'DELETE');
  await preview.press('Delete all data');
}

test('records survive a reload', async ({ preview, page }) => {
  await preview.open();
  await preview.createChild('Maya');
  await expect(preview.getText('Profile saved')).toBeVisible();
  await expect(preview.getText('Profile saved')).toBeHidden();

  await page.reload();

  await expect(preview.getControl('Maya, switch child')).toBeVisible();
});

test('export, delete all and import gives the same backup', async ({ preview }) => {
  await preview.open('/?sample=1');
  const firstText = await exportRecords(preview);

  await deleteAllData(preview);
  await preview.startFromBackup(firstText);

  expect(JSON.parse(await exportRecords(preview))).toEqual({
    ...JSON.parse(firstText),
    exportedAt: expect.any(String),
  });
});

test('the app makes no request to another host', async ({
  preview,
  context,
  baseURL,
  printPages,
}) => {
  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  await preview.open('/?sample=1');

  await preview.press('Prepare');
  await printPages('Create handout');
  await preview.goBack();
  const text = await exportRecords(preview);
  await deleteAllData(preview);
  await preview.startFromBackup(text);

  expect([...origins]).toEqual([baseURL]);
});

test('dragging a follow-up to the left completes it', async ({ preview, page }) => {
  await preview.open('/?sample=1');
  await preview.openTab('Follow-ups');
  const { x, y, width } = await preview.getText('Call about the bus aide').boundingBox();

  await page.mouse.move(x + width - 10, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 10, { steps: 10 });
  await page.mouse.up();

  await expect(preview.getControl('Pending 3', 'radio')).toBeVisible();
});
