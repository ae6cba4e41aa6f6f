const AMOUNT_SELECTOR = '[data-testid=amount]';
// Absorbs the rounding of glyph widths to device pixels.
const ROUNDING_MARGIN = 0.5;
const SUBPIXEL_TOLERANCE = 0.02;

function getTextWidth(element) {
  const range = document.createRange();
  range.selectNodeContents(element);
  return range.getBoundingClientRect().width;
}

/** Measures every amount before it resizes any, so that the page is laid out once. */
function fitAmounts() {
  const elements = [...document.querySelectorAll(AMOUNT_SELECTOR)];
  elements.forEach((element) => element.style.removeProperty('font-size'));
  const overflows = elements
    .map((element) => ({
      element,
      width: element.getBoundingClientRect().width,
      textWidth: getTextWidth(element),
    }))
    .filter(({ width, textWidth }) => textWidth > width + SUBPIXEL_TOLERANCE);

  for (const { element, width, textWidth } of overflows) {
    const fontSize = Number.parseFloat(getComputedStyle(element).fontSize);
    element.style.fontSize = `${(fontSize * (width - ROUNDING_MARGIN)) / textWidth}px`;
  }
}

/** Stands in for adjustsFontSizeToFit, which react-native-web ignores. */
export function keepAmountsFitted() {
  let frameId;

  function scheduleFit() {
    cancelAnimationFrame(frameId);
    frameId = requestAnimationFrame(fitAmounts);
  }

  new MutationObserver(scheduleFit).observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['aria-hidden'],
  });
  window.addEventListener('resize', scheduleFit);
}
