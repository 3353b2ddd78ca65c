/**
 * Imitates the phone's system font size, which browsers lack: multiplies every text on `page` by
 * `fontScale`, honouring the `maxFontSizeMultiplier` and `adjustsFontSizeToFit` props.
 */
export function applyFontScale(page, fontScale) {
  return page.evaluate((scale) => {
    const MIN_FIT_RATIO = 0.5;

    // react-native-web does not forward the font scaling props to the DOM.
    function findScalingProps(element) {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      for (; fiber; fiber = fiber.return) {
        const props = fiber.memoizedProps ?? {};
        if (props.allowFontScaling === false) return { maxFontSizeMultiplier: 1 };
        if (props.maxFontSizeMultiplier) return props;
      }
      return { maxFontSizeMultiplier: scale };
    }

    function resizeText({ element, fontSize, lineHeight, props }, ratio) {
      const factor = Math.min(scale, props.maxFontSizeMultiplier) * ratio;
      element.style.fontSize = `${Number.parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${Number.parseFloat(lineHeight) * factor}px`;
    }

    const unscaled = document.querySelectorAll(
      ':is([dir="auto"], [dir="auto"] span):not([data-scaled])',
    );
    const texts = [...unscaled].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, props: findScalingProps(element) };
    });
    for (const text of texts) {
      text.element.dataset.scaled = '';
      resizeText(text, 1);
    }
    for (const text of texts.filter(({ props }) => props.adjustsFontSizeToFit)) {
      const isClipped = () => text.element.scrollWidth > text.element.clientWidth;
      for (let ratio = 1; ratio > MIN_FIT_RATIO && isClipped(); ratio -= 0.05) {
        resizeText(text, ratio - 0.1);
      }
    }
  }, fontScale);
}
