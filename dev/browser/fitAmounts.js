const VISIBLE_AMOUNT_SELECTOR = '[data-testid=amount]:not([aria-hidden=true] *)';
// Absorbs the rounding of glyph widths to device pixels.
const ROUNDING_MARGIN = 0.5;
const SUBPIXEL_TOLERANCE = 0.02;

function getTextWidth(element, range) {
  range.selectNodeContents(element);
  return range.getBoundingClientRect().width;
}

/** Measures every amount before it resizes any, so that the page is laid out once. */
function fitAmounts(range) {
  const elements = [...document.querySelectorAll(VISIBLE_AMOUNT_SELECTOR)];
  elements.forEach((element) => element.style.removeProperty('font-size'));
  const overflows = elements
    .map((element) => ({
      element,
      width: element.getBoundingClientRect().width,
      textWidth: getTextWidth(element, range),
    }))
    .filter(({ width, textWidth }) => textWidth > width + SUBPIXEL_TOLERANCE);

  for (const { element, width, textWidth } of overflows) {
    const fontSize = Number.parseFloat(getComputedStyle(element).fontSize);
    element.style.fontSize = `${(fontSize * (width - ROUNDING_MARGIN)) / textWidth}px`;
  }
}

/** Stands in for adjustsFontSizeToFit, which react-native-web ignores. */
export function keepAmountsFitted() {
  // The browser updates every Range on every change to the page, so there is only one.
  const range = document.createRange();
  let frameId;

  function scheduleFit() {
    cancelAnimationFrame(frameId);
    frameId = requestAnimationFrame(() => fitAmounts(range));
  }

  new MutationObserver(scheduleFit).observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['aria-hidden'],
  });
  window.addEventListener('resize', scheduleFit);
}
