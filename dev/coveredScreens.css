/*
 * On a phone a covered screen keeps its layout. The browser's stack sets `display: none` instead,
 * so FlashList would measure every row as 0 high and mount all of them.
 */
[inert][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
