/* A phone has no focus ring and no scrollbar gutter. */
input:focus {
  outline: none;
}

* {
  scrollbar-width: none;
}

::selection {
  background: #d4144a26;
}

/* A phone matches the weight of its Japanese font to the app font. A browser needs these rules for that. */
@font-face {
  font-family: 'Figtree-SemiBold';
  src: local('Noto Sans CJK JP Bold'), local('HiraginoSans-W6'), local('Yu Gothic Bold');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}

@font-face {
  font-family: 'Figtree-ExtraBold';
  src: local('Noto Sans CJK JP Bold'), local('HiraginoSans-W7'), local('Yu Gothic Bold');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}

/* A swipe past the end of a chart would navigate back in the browser's history. */
html,
body {
  overscroll-behavior: none;
}

/* A covered screen keeps its scroll offset on a phone. With display: none, its list would measure zero and reset. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* React Native's default. A shrunk line chart would clip its points at zero. */
svg {
  flex-shrink: 0;
}
