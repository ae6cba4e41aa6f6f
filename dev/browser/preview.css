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

/* react-native-web draws a small Material 1 switch. These rules give it a phone's shape. */
[data-testid='switch'] {
  width: 51px !important;
  height: 31px !important;
}

[data-testid='switch'] > :nth-child(1) {
  height: 100%;
  border-radius: 16px !important;
}

[data-testid='switch'] > :nth-child(2) {
  top: 5.5px;
  background-color: white !important;
  box-shadow: none;
  transform: translateX(5.5px) scale(1.35);
}

[data-testid='switch']:has(:checked) > :nth-child(2) {
  transform: translateX(-5.5px) scale(1.35);
}

/* expo-font registers the bold family at a normal weight, so Japanese would fall back to regular. */
@font-face {
  font-family: Tinos_700Bold;
  src: local('Noto Sans CJK JP Bold'), local('HiraginoSans-W6'), local('Yu Gothic Bold');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}
