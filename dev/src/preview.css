/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > div[style*='safe-area-inset-top'] {
  padding-top: 47px !important;
  padding-bottom: 34px !important;
}

/* Inter stands in for the phone's system font. */
#root :is([dir]:not([style*='font-family']), input, textarea) {
  font-family: Inter, 'Noto Color Emoji', system-ui, sans-serif;
}

/* A phone draws neither a focus ring around a text input nor a permanent scroll bar. */
#root :is(input, textarea) {
  min-width: 0;
  outline: none;
}

#root * {
  scrollbar-width: none;
}

/* A multiline input grows with its text, as on a phone. */
#root textarea {
  field-sizing: content;
}

/* iOS breaks Korean between words. */
#root [lang='ko'] {
  word-break: keep-all;
}
