/* The safe area frame is measured from this element. */
html {
  max-width: 430px;
  margin: 0 auto;
  background: #000;
  color-scheme: dark;
}

/* The transform confines fixed-position modals to the phone-width column. */
body {
  background: #010914;
  outline: 1px solid #1a2d45;
  transform: translateZ(0);
}

/* Phones draw no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* On a phone, a multiline field grows with its text. */
textarea {
  field-sizing: content;
}

dialog {
  box-sizing: border-box;
  width: min(340px, 90vw);
  padding: 20px;
  border: 0;
  border-radius: 14px;
  background: #26282d;
  color: #fff;
  font:
    15px/1.4 system-ui,
    sans-serif;
}
dialog::backdrop {
  background: rgb(0 0 0 / 55%);
}
dialog h2 {
  margin: 0;
  font-size: 17px;
}
dialog p {
  max-height: 50vh;
  margin: 8px 0;
  overflow: auto;
  white-space: pre-wrap;
}
dialog :is(button, input) {
  box-sizing: border-box;
  width: 100%;
  min-height: 44px;
  margin-top: 8px;
  padding: 0 12px;
  border: 0;
  border-radius: 8px;
  background: #3a3d45;
  color: inherit;
  font: inherit;
}

/* Unlike CSS, native layout breaks a word that is wider than its row. */
body [dir] {
  overflow-wrap: anywhere;
}
