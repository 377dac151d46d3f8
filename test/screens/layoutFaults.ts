/** Runs in the page: lists text that is cut off or sticks out, and targets too small for a thumb. */
export function layoutFaults() {
  const faults = new Set();
  const root = document.querySelector('#root');
  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"], [inert]');
  const nameOf = (element) => (element.getAttribute('aria-label') ?? element.textContent).slice(0, 40);

  /** Excludes whitespace, because the space at a line break can extend past its box without being drawn. */
  function getWordRects(textNode) {
    return [...textNode.textContent.matchAll(/\S+/g)].map((word) => {
      const range = document.createRange();
      range.setStart(textNode, word.index);
      range.setEnd(textNode, word.index + word[0].length);
      return range.getBoundingClientRect();
    });
  }

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const element = walker.currentNode.parentElement;
    if (!walker.currentNode.textContent.trim() || !isShown(element) || element.closest('svg')) continue;
    const wordRects = getWordRects(walker.currentNode);
    for (let box = element; box !== root.parentElement; box = box.parentElement) {
      const { overflowX, textOverflow, display } = getComputedStyle(box);
      // Sideways scrolling and an ellipsis are deliberate.
      if (['auto', 'scroll'].includes(overflowX) || textOverflow === 'ellipsis') break;
      const { left, right } = box.getBoundingClientRect();
      const tolerance = 6;
      const overflows = wordRects.some((word) => word.left < left - tolerance || word.right > right + tolerance);
      if (display !== 'contents' && overflows) faults.add(`Overflows: ${nameOf(element)}`);
    }
  }

  const roles = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'].map((role) => `[role=${role}]`);
  for (const control of [...root.querySelectorAll(['button', ...roles].join())].filter(isShown)) {
    if (Math.min(control.offsetWidth, control.offsetHeight) < 48) {
      faults.add(`${control.offsetWidth}×${control.offsetHeight} target: ${nameOf(control)}`);
    }
  }
  return [...faults];
}
