/**
 * Runs in the page. A browser has no system text size, so this applies `fontScale` to each Text and
 * TextInput as a phone does, within its `allowFontScaling` and `maxFontSizeMultiplier`. Code that
 * reads `fontScale` from `useWindowDimensions` still gets 1.
 */
export function scaleText(fontScale) {
  // react-native-web drops both props, so they are read from the components around the element.
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    let fiber = element[fiberKey].return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  for (const element of document.querySelectorAll('[dir="auto"], input')) {
    const scale = Math.min(fontScale, getMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}
