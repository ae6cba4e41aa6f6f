/** Resolves after the next frame is drawn. Await it before work that blocks the JavaScript thread. */
export function waitForPaint() {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
