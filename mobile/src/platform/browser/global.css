:focus-visible:not(input, textarea) {
  outline: 2px solid #fd8f5a;
  outline-offset: -2px;
}
/* The navigator hides inactive screens with display: none, which makes FlashList measure rows as 0 and lose its scroll offset. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
/* The navigator only moves inactive tabs behind the active one, where they would still receive keyboard focus. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}
