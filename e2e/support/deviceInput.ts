import type {Locator, Page} from '@playwright/test';

const SWIPE_STEP_COUNT = 12;
const SWIPE_STEP_PIXELS = 12;
const SWIPE_HOLD_MS = 150;

export async function swipeLeft(element: Locator): Promise<void> {
  await element.scrollIntoViewIfNeeded();
  const {x, y} = await element.evaluate(node => {
    const {right, top, height} = node.getBoundingClientRect();
    return {x: right - 10, y: top + height / 2};
  });
  const page = element.page();
  const session = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= SWIPE_STEP_COUNT; stepIndex += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{x: x - stepIndex * SWIPE_STEP_PIXELS, y}],
    });
  }
  // Lifting a moving finger starts a fling, and Chromium drops the next tap.
  await page.waitForTimeout(SWIPE_HOLD_MS);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

export async function setCaret(field: Locator, index: number): Promise<void> {
  await field.focus();
  await field.evaluate(
    (input: HTMLTextAreaElement, caretIndex) =>
      input.setSelectionRange(caretIndex, caretIndex),
    index,
  );
}

/** Types through the IME. Each syllable lists its states, such as ㅎ, 하, 한. */
export async function composeSyllables(
  page: Page,
  syllables: string[][],
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const states of syllables) {
    for (const text of states) {
      await session.send('Input.imeSetComposition', {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      });
      // A late render would reset the value and end the composition here.
      await page.evaluate(() => new Promise(requestAnimationFrame));
    }
    await session.send('Input.insertText', {text: states.at(-1) ?? ''});
  }
}
