/* A phone draws no focus ring; the input's own border shows focus. */
input:focus {
  outline: none;
}

/* `overflow: hidden` lets the browser scroll a whole sheet to reveal a focused element. */
[data-vaul-detached-wrapper],
[data-vaul-drawer] {
  overflow: clip !important;
}
