/** Runs in the page: does what a phone's font size setting does, which react-native-web lacks. */
export function scaleText(scale) {
  /** Reads the scaling props from the component fibers between `element` and its parent DOM element. */
  function getMaxScale(element) {
    const fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    for (let parent = fiber.return; typeof parent.type !== 'string'; parent = parent.return) {
      if (parent.memoizedProps?.allowFontScaling === false) return 1;
      if (parent.memoizedProps?.maxFontSizeMultiplier) return parent.memoizedProps.maxFontSizeMultiplier;
    }
    return Infinity;
  }

  const texts = [...document.querySelectorAll('#root [dir=auto]')].map((element) => {
    const factor = Math.min(scale, getMaxScale(element));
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
