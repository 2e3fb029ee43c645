:root {
  color-scheme: light dark;
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: light-dark(#ddd7ca, #060807);
}

#root {
  position: relative;
  display: flex;
  max-width: 390px;
  height: 100%;
  margin: 0 auto;
  overflow: clip;
}

/* A phone keeps a covered screen laid out. Without a size, its list would lose its position. */
#root div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone draws no scroll bar gutter or focus ring, and grows a multiline input with its text. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

/* Stands in for `textBreakStrategy` and `lineBreakStrategyIOS` on centred headings. */
h1[style*='text-align: center'] {
  text-wrap: balance;
}

/* Gives react-native-web's switch the shape of a phone's: its frame, its track and its thumb. */
div:has(> input[role='switch']) {
  width: 50px !important;
  height: 30px !important;
}

div:has(+ div + input[role='switch']) {
  height: 100%;
  border-radius: 15px !important;
}

div:has(+ input[role='switch']) {
  top: 2px;
  width: 26px !important;
  height: 26px !important;
  margin-left: 2px !important;
  background-color: #fff !important;
  box-shadow: none;
}

div:has(+ input[role='switch']:checked) {
  margin-left: -28px !important;
}

.picker-input,
.picker-input::-webkit-calendar-picker-indicator {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

dialog {
  width: 270px;
  padding: 20px 0 0;
  border: 0;
  border-radius: 16px;
  background: light-dark(#fff, #252c28);
  font: 14px/19px Inter;
  text-align: center;
  overflow-wrap: anywhere;
}

dialog::backdrop {
  background: rgb(0 0 0 / 40%);
}

dialog :is(h2, p) {
  margin: 0 16px 6px;
  white-space: pre-line;
}

dialog h2 {
  font: 600 17px/22px Inter;
}

dialog p {
  margin-bottom: 18px;
}

dialog button {
  display: block;
  width: 100%;
  min-height: 46px;
  border: 0;
  border-top: 1px solid light-dark(#e6e0d4, #3a433e);
  background: none;
  color: light-dark(#2c5a48, #92c7ad);
  font: 500 16px Inter;
  cursor: pointer;
}

dialog button.destructive {
  color: light-dark(#b23a2e, #f2938a);
}
