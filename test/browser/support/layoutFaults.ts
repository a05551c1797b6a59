// These functions run in the page.

/** Emulates the system text size. Icons, headers, drawings and the share card do not scale. */
export function installTextScale(scale) {
  const scaledElements = new WeakSet();
  function scaleText(element) {
    if (scaledElements.has(element)) return;
    scaledElements.add(element);
    const { fontSize, lineHeight } = getComputedStyle(element);
    const isIcon = element.matches('div:empty, [aria-hidden]');
    const isHeaderTitle =
      element.tagName === 'H1' && !element.closest('[data-testid=screen], [role=dialog]');
    if (isIcon || isHeaderTitle || element.closest('[data-testid=share-card]')) return;

    const isFigure = parseFloat(fontSize) >= 48;
    const appliedScale = isFigure ? Math.min(scale, 1.1) : scale;
    element.style.fontSize = `${parseFloat(fontSize) * appliedScale}px`;
    if (lineHeight !== 'normal')
      element.style.lineHeight = `${parseFloat(lineHeight) * appliedScale}px`;
  }
  const observer = new MutationObserver(() =>
    document.querySelectorAll('#phone :is([dir=auto], input, textarea)').forEach(scaleText),
  );
  observer.observe(document, { childList: true, subtree: true });
}

export function findLayoutFaults() {
  const faults = [];
  const listVisible = (selector) =>
    [...document.querySelectorAll<HTMLElement>(`#phone :is(${selector})`)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden="true"]'),
    );
  const describeElement = (element) => element.getAttribute('aria-label') ?? element.textContent;
  const findScroller = (element) =>
    !element || getComputedStyle(element).overflowY === 'auto'
      ? element
      : findScroller(element.parentElement);

  for (const control of listVisible(
    'button, input, textarea, [role=radio], [role=switch], [role=menuitem], [role=link]',
  )) {
    if (Math.min(control.offsetWidth, control.offsetHeight) < 48)
      faults.push(`small target: ${describeElement(control)}`);
  }
  for (const text of listVisible('[dir="auto"]')) {
    const box = text.getBoundingClientRect();
    const scroller = findScroller(text.parentElement);
    if (box.left < -1 || box.right > window.innerWidth + 1)
      faults.push(`clipped at the side: ${describeElement(text)}`);
    if (!scroller && box.bottom > window.innerHeight + 1) {
      faults.push(`clipped at the bottom: ${describeElement(text)}`);
    }
    if (scroller && scroller.clientHeight < Math.min(100, scroller.scrollHeight))
      faults.push(`no room to scroll: ${describeElement(text)}`);
  }
  return faults;
}
