@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

@font-face {
  font-family: Mana;
  font-display: block;
  src: url('mana-font/fonts/mana.woff2');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

/* The screens are made for a phone, so a wide window shows them as one column. */
#root {
  display: flex;
  max-width: 600px;
  margin: 0 auto;
  overflow: clip;
}

/* A covered page keeps its layout. At zero size, its lists and headers are redone on every return. */
@supports (content-visibility: hidden) {
  #root [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    content-visibility: hidden;
  }
}
