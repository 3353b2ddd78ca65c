/**
 * Imitates the phone's system font size, which browsers lack: multiplies every text on `page` by
 * `fontScale`, up to the `maxFontSizeMultiplier` prop that the phone would honour.
 */
export function applyFontScale(page, fontScale) {
  return page.evaluate((scale) => {
    // react-native-web does not forward the font scaling props to the DOM.
    function findMaxScale(element) {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      for (; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return scale;
    }

    const texts = [...document.querySelectorAll('[dir="auto"]:not([data-scaled])')].map(
      (element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight, factor: Math.min(scale, findMaxScale(element)) };
      },
    );
    for (const { element, fontSize, lineHeight, factor } of texts) {
      element.dataset.scaled = '';
      element.style.fontSize = `${Number.parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${Number.parseFloat(lineHeight) * factor}px`;
    }
  }, fontScale);
}
