:focus-visible:not(input, textarea) {
  outline: 2px solid #fd8f5a;
  outline-offset: -2px;
}
/* The navigator hides inactive screens with display: none, which makes FlashList measure rows as 0 and lose its scroll offset. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
