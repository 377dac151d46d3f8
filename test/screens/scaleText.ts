/** Runs in the page: does what a phone's font size setting does, which react-native-web lacks. */
export function scaleText(scale) {
  function capOf(element) {
    const fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    const owners = [fiber.return, fiber.return.return, fiber.return.return.return].map((owner) => owner.memoizedProps);
    if (owners.some((props) => props?.allowFontScaling === false)) return 1;
    return owners.find((props) => props?.maxFontSizeMultiplier)?.maxFontSizeMultiplier ?? Infinity;
  }

  const texts = [...document.querySelectorAll('#root [dir=auto]')].map((element) => {
    const factor = Math.min(scale, capOf(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    return [
      element,
      { fontSize: `${parseFloat(fontSize) * factor}px`, lineHeight: `${parseFloat(lineHeight) * factor}px` },
    ];
  });
  // Rows and paired fields work out this width from the font scale.
  const cells = [...document.querySelectorAll('#root [style*=flex-basis]')]
    .filter((element) => element.style.flexBasis.endsWith('px'))
    .map((element) => [element, { flexBasis: `${parseFloat(element.style.flexBasis) * scale}px` }]);

  const changes = [...texts, ...cells].map(([element, style]) => ({ element, style, before: element.style.cssText }));
  changes.forEach(({ element, style }) => Object.assign(element.style, style));
  return () => changes.forEach(({ element, before }) => (element.style.cssText = before));
}
