import { test as base, expect } from '@playwright/test';

import { MIN_TARGET_SIZE } from '../../src/theme/metrics';
import { PreviewPage } from '../../test/e2e/PreviewPage';

const ANIMATION_MS = 450;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]';

// Runs in the page. Icons and chart labels keep their size on a phone too.
function scaleText(scale) {
  const elements = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')]
    .filter(
      (element) => !element.dataset.isScaled && getComputedStyle(element).fontFamily !== 'ionicons',
    )
    .filter(
      (element) =>
        !element.parentElement.querySelector(':scope > svg[height="150"]') &&
        !element.closest('[role=tab]'),
    )
    .map((element) => [
      element,
      getComputedStyle(element).fontSize,
      getComputedStyle(element).lineHeight,
    ]);
  for (const [element, fontSize, lineHeight] of elements) {
    element.dataset.isScaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

// Runs in the page.
function listSmallControls(controls, minimumSize) {
  return controls
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minimumSize)
    .map((control) => control.ariaLabel ?? control.textContent);
}

// Runs in the page. Returns false if nothing is left to scroll.
function scrollDown() {
  const scroller = [...document.querySelectorAll('div')].findLast(
    (element) =>
      element.checkVisibility() &&
      !element.closest('[aria-hidden=true]') &&
      getComputedStyle(element).overflowY === 'auto',
  );
  if (!scroller || scroller.scrollHeight - scroller.scrollTop - scroller.clientHeight < 100)
    return false;
  scroller.scrollBy(0, scroller.clientHeight - 60);
  return true;
}

export const test = base.extend({
  preview: ({ page }, provide) => provide(new PreviewPage(page)),

  /** `capture(name, pageCount)` saves the screen, then up to `pageCount - 1` scrolled views of it. */
  capture: async ({ page }, provide, { project }) => {
    const { label, textScale } = project.metadata;
    await provide(async (name, pageCount = 1) => {
      for (let index = 0; index < pageCount; index += 1) {
        if (index > 0 && !(await page.evaluate(scrollDown))) break;
        await page.waitForTimeout(ANIMATION_MS);
        if (textScale > 1) await page.evaluate(scaleText, textScale);
        await page.screenshot({
          path: `screenshots/${label}/${name}${index > 0 ? `-${index + 1}` : ''}.png`,
        });
      }
      const smallControls = await page
        .locator(CONTROL_SELECTOR)
        .evaluateAll(listSmallControls, MIN_TARGET_SIZE);
      expect.soft(smallControls, `Controls under the minimum size on ${name}`).toEqual([]);
    });
  },
});
