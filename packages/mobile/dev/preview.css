/* Gives the preview a phone's width and font, and styles the stand-ins. */
html {
  height: 100%;
  background: #3a3a3c;
}

body {
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: clip;
  /* Makes the body the containing block of modals. */
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
}

* {
  font-family: 'Inter Variable', sans-serif !important;
  scrollbar-width: none;
  -webkit-font-smoothing: antialiased;
}

input,
textarea {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

.date-time-picker {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.date-time-picker > * {
  flex: 1 1 auto;
  box-sizing: border-box;
  height: 52px;
  padding: 0 14px;
  border: 0;
  border-radius: 12px;
  background: var(--field-background);
  color: var(--text);
  font-size: 17px;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  text-align: center;
}

.date-time-picker label {
  position: relative;
  line-height: 52px;
}

/* The browser's date input ignores the app's locale, so it lies invisibly over its label. */
.date-time-picker label input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}

.date-time-picker > :focus-within {
  color: var(--accent);
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

.notification {
  position: fixed;
  z-index: 10000;
  inset: calc(env(safe-area-inset-top) + 8px) 8px auto;
  padding: 12px 16px;
  border-radius: 20px;
  background: rgb(44 44 46 / 96%);
  box-shadow: 0 8px 24px rgb(0 0 0 / 25%);
  color: #fff;
  font-size: 14px;
  line-height: 20px;
  cursor: pointer;
}

.notification strong {
  display: block;
}

.notification button {
  margin: 8px 8px 0 0;
  padding: 8px 12px;
  border: 0;
  border-radius: 16px;
  background: rgb(255 255 255 / 16%);
  color: inherit;
  font-weight: 600;
  cursor: pointer;
}

/* Draws react-native-web's Switch (track, thumb, input) like a phone's. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']) > div:first-child {
  height: 100% !important;
  border-radius: 16px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  top: 2px !important;
  left: 2px !important;
  width: 27px !important;
  height: 27px !important;
  margin: 0 !important;
  background: #fff !important;
  transition: left 0.15s;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  left: 22px !important;
}
