/** Runs in the page: returns axe's serious and critical violations. Without `ruleIds`, every default rule runs. */
export async function findSeriousViolations(ruleIds) {
  const { violations } = await window.axe.run('#root', {
    resultTypes: ['violations'],
    elementRef: true,
    runOnly: ruleIds,
  });

  function isClippedByScrollView(element) {
    let scrollView = element;
    while (scrollView && getComputedStyle(scrollView).overflowY !== 'auto') scrollView = scrollView.parentElement;
    return scrollView !== null && element.getBoundingClientRect().bottom > scrollView.getBoundingClientRect().bottom;
  }

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes
        // axe drops scrolled-out text from a visible label, so a clipped row no longer matches its name.
        .filter(({ element }) => !(id === 'label-content-name-mismatch' && isClippedByScrollView(element)))
        .map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 200)}`),
    );
}
