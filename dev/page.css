/*
 * The body is the phone's screen. react-native-web appends each Modal to the body with fixed
 * positioning, and `contain` makes the body their containing block.
 */
html {
  --status-bar-height: 36px;
  --gesture-bar-height: 16px;
  --screen-width: 100vw;
  --screen-height: 100vh;

  --page: #dde4dd;
  --system-background: #f6f7fb;
  --system-surface: #ffffff;
  --system-text: #191c20;
  --system-secondary-text: #575e6a;
  --system-border: #dde1e8;
  --system-accent: #2b5cb8;
  --system-on-accent: #ffffff;
  --system-accent-tint: #dde7fb;

  display: flex;
  align-items: center;
  justify-content: center;
  height: 100%;
  overflow: hidden;
  background: var(--page);
  color: var(--system-text);
  color-scheme: light dark;
  font: 14px/20px "Inter-Regular";
}

@media (prefers-color-scheme: dark) {
  html {
    --page: #1b211e;
    --system-background: #111318;
    --system-surface: #22252c;
    --system-text: #e4e6ec;
    --system-secondary-text: #a9b0bc;
    --system-border: #383d47;
    --system-accent: #a9c6ff;
    --system-on-accent: #0a2a5e;
    --system-accent-tint: #283a5c;
  }
}

body {
  contain: strict;
  flex: none;
  width: var(--screen-width);
  height: var(--screen-height);
  margin: 0;
  overflow: clip;
  background: var(--system-background);
}

/* A Modal belongs to the app's Activity, so it is hidden with it. */
body:has(.app-window[hidden]) > div:not(#phone-screen) {
  visibility: hidden;
}

/*
 * react-native-safe-area-context reads the browser window's insets from the padding of this
 * element, then subtracts the margin around the screen.
 */
body > div[style*="safe-area-inset"] {
  --margin: calc((100vh - var(--screen-height)) / 2);

  padding-top: calc(var(--margin) + var(--status-bar-height)) !important;
  padding-bottom: calc(var(--margin) + var(--gesture-bar-height)) !important;
}
