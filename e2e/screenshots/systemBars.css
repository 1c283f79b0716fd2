/* Marks a phone's status bar and home indicator in a screenshot. */
body::before,
body::after {
  position: fixed;
  z-index: 100000;
}

body::before {
  top: calc(env(safe-area-inset-top) * 0.22);
  left: 36%;
  width: 28%;
  height: calc(env(safe-area-inset-top) * 0.64);
  content: '';
  border-radius: 999px;
  background: #000;
}

body::after {
  content: '';
  bottom: 8px;
  left: 33%;
  width: 34%;
  height: 5px;
  border-radius: 999px;
  background: light-dark(#000, #fff);
  color-scheme: light dark;
}
