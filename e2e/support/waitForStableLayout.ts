import { expect } from '@playwright/test';

/** Longer than the delay between two batches of a virtualized list. */
const POLL_INTERVAL_MS = 120;

async function getLayoutSnapshot() {
  await document.fonts.ready;
  const transitions = document
    .getAnimations()
    .filter((animation) => animation.effect.getTiming().iterations !== Infinity);
  await Promise.allSettled(transitions.map((animation) => animation.finished));
  const scrollOffsets = [...document.querySelectorAll('div')].map(
    (element) => element.scrollLeft + element.scrollTop,
  );
  return document.body.innerHTML + scrollOffsets.join();
}

/** Waits until the fonts have loaded and two successive polls see the same document. */
export async function waitForStableLayout(page) {
  let previousSnapshot;
  async function checkIsStable() {
    const snapshot = await page.evaluate(getLayoutSnapshot);
    const isStable = snapshot === previousSnapshot;
    previousSnapshot = snapshot;
    return isStable;
  }
  await expect.poll(checkIsStable, { intervals: [POLL_INTERVAL_MS] }).toBe(true);
}
