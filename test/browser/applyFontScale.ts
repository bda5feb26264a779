/** Runs in the page. Scales text as a phone's text size setting does, within each element's React Native limits. */
export function applyFontScale(fontScale: number) {
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const {allowFontScaling, maxFontSizeMultiplier} = fiber.memoizedProps ?? {};
      if (allowFontScaling === false || maxFontSizeMultiplier) {
        return allowFontScaling === false ? 1 : maxFontSizeMultiplier;
      }
    }
    return Infinity;
  }

  const elements = [...document.querySelectorAll('[dir="auto"], [dir="auto"] > span, input')].filter(
    (element) => !element.dataset.isScaled,
  );
  const sizes = elements
    .map((element) => getComputedStyle(element))
    .map(({fontSize, lineHeight}) => ({fontSize, lineHeight}));
  elements.forEach((element, index) => {
    const scale = Math.min(fontScale, getMaxScale(element));
    element.style.fontSize = `${parseFloat(sizes[index].fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(sizes[index].lineHeight) * scale}px`;
    element.dataset.isScaled = 'true';
  });
}
