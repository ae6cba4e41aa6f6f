// Metro ignores a stylesheet when it bundles for a phone.
import './preview.css';
import { keepAmountsFitted } from './fitAmounts';

const MAX_CLICK_DISTANCE = 12;

/** On a phone, a pan gesture cancels the press under it. A browser still sends the mouse's click. */
function cancelClicksAfterDrags() {
  let start = { x: 0, y: 0 };

  function recordStart({ x, y }) {
    start = { x, y };
  }

  function cancelClick(event) {
    const distance = Math.hypot(event.x - start.x, event.y - start.y);
    if (event.pointerType === 'mouse' && distance > MAX_CLICK_DISTANCE) event.stopPropagation();
  }

  window.addEventListener('pointerdown', recordStart, { capture: true });
  window.addEventListener('click', cancelClick, { capture: true });
}

/** Dimensions reads visualViewport, which in a desktop window is wider than the app's column. */
function reportColumnWidth() {
  const root = document.getElementById('root');
  const { visualViewport } = window;
  Object.defineProperty(visualViewport, 'width', {
    get: () => root.clientWidth / visualViewport.scale,
  });
  visualViewport.dispatchEvent(new Event('resize'));
}

/** Makes the page look like a phone's screen and answer touches as one does. */
export function setUpBrowser() {
  reportColumnWidth();
  keepAmountsFitted();
  cancelClicksAfterDrags();
}
