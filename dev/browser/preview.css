/* In a desktop window the app is a column as wide as a phone. */
@media (min-width: 600px) {
  body {
    background: #8c9590;
  }

  #root {
    width: 390px;
    margin: 0 auto;
    overflow: hidden;
    box-shadow: 0 0 40px rgb(0 0 0 / 30%);
  }
}

/* Gesture Handler sets touch-action: none inline, which would stop the page from scrolling. */
[data-testid='swipe-pager-area'] {
  touch-action: pan-y !important;
}

/* The browser would take a drag on a reorder handle for a scroll, and cancel it. */
[aria-label^='Reorder '] {
  touch-action: none !important;
}

/* A field's border shows focus, and a phone draws no outline. */
input,
textarea {
  outline: none;
}
