/** Runs in the page and sets the `fontScale` that the preview reports to the app's layouts. */
export function setFontScale(textScale) {
  document.documentElement.setAttribute('data-font-scale', textScale);
  visualViewport.dispatchEvent(new Event('resize'));
}

/**
 * Runs in the page and imitates the phone's text size setting, which a browser lacks.
 *
 * react-native-web passes neither `allowFontScaling` nor `maxFontSizeMultiplier` to the DOM, so
 * they are read from React's tree.
 */
export function scaleText(textScale) {
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) {
        return 1;
      }
      if (maxFontSizeMultiplier) {
        return maxFontSizeMultiplier;
      }
    }
    return Infinity;
  }

  document.adoptedStyleSheets = [];
  if (textScale === 1) {
    return;
  }
  const elements = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')];
  const rules = elements.map((element, index) => {
    const scale = Math.min(textScale, getMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.setAttribute('data-text-index', index);
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(rules.join('\n'));
  document.adoptedStyleSheets = [styleSheet];
}
