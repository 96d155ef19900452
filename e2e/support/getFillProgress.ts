/** Returns how full the mold of a running session is drawn, from 0 to 1: the scale of its light. */
export function getFillProgress(page) {
  return page
    .locator('[style*="scaleY"]')
    .evaluate((element) => new DOMMatrix(element.style.transform).d);
}
