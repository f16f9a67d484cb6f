/* A field's box shows the focus, as on a phone, so the browser's own ring would be a second one. */
input,
textarea {
  outline: none;
}
