import fs from 'node:fs';

import { test } from '@playwright/test';

export const TODAY = '2027-01-14';

/** Drives the browser preview by role and name, for browser tests, screenshots and the benchmark. */
export class PreviewPage {
  constructor(page) {
    this.page = page;
  }

  /** Opens `url` with the browser's clock set to the afternoon of `today`. */
  async open(url = '/', today = TODAY) {
    await this.page.context().clock.setSystemTime(`${today}T20:00:00Z`);
    await this.page.goto(url);
  }

  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async press(name, role) {
    await this.getControl(name, role).first().click();
  }

  async openTab(title) {
    await this.press(new RegExp(`^${title}`), 'tab');
  }

  async goBack() {
    await this.press(/^(Back|Close)$/);
  }

  async type(label, text) {
    await this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  async pickDate(label, date) {
    await this.press(new RegExp(`^${label}:`));
    await this.page.getByLabel('Choose date').fill(date);
    await this.press('Done');
  }

  async openExport() {
    await this.openTab('More');
    await this.press(/^Export/);
  }

  async pickBackup(text) {
    const chooserPromise = this.page.waitForEvent('filechooser');
    await this.press(/^Import backup/);
    const chooser = await chooserPromise;
    // A path, unlike a buffer, is not decoded by a script in the page, which the benchmark would count.
    const filePath = test.info().outputPath('backup.json');
    fs.writeFileSync(filePath, text);
    await chooser.setFiles(filePath);
  }

  /** Goes from a fresh install to Home with the records of the backup `text`. */
  async startFromBackup(text) {
    await this.press('I understand');
    await this.pickBackup(text);
    await this.press('Replace all');
    await this.getControl('Home', 'tab').waitFor();
  }

  async createChild(name) {
    await this.press('I understand');
    await this.press('Create child profile');
    await this.type('Name or nickname', name);
    await this.press('Save');
  }

  /** Presses the button `name` and renders the document that it opens to a PDF at `pdfPath`. */
  async printDocument(name, pdfPath) {
    const popupPromise = this.page.waitForEvent('popup');
    await this.press(name);
    const popup = await popupPromise;
    await popup.waitForLoadState();
    await popup.pdf({ path: pdfPath, preferCSSPageSize: true });
    await popup.close();
  }
}
