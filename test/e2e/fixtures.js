import { test as base, expect } from '@playwright/test';

import { readPdfPages } from './pdf';
import { PreviewPage } from './PreviewPage';

export const test = base.extend({
  /** Fails the test if the page throws or logs an error. */
  preview: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await provide(new PreviewPage(page));
    expect(errors).toEqual([]);
  },

  /** `printPages(buttonName)` resolves the text of each page of the document that the button opens. */
  printPages: ({ preview }, provide, testInfo) =>
    provide(async (buttonName) => {
      const pdfPath = testInfo.outputPath('document.pdf');
      await preview.printDocument(buttonName, pdfPath);
      return readPdfPages(pdfPath);
    }),
});

export { expect };
