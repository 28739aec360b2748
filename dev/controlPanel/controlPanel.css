.control-panel {
  display: none;
}

/* In a narrower window the screen fills the page. */
@media (min-width: 860px) {
  html:has(.control-panel) {
    --device-width: 390px;
    --device-height: 844px;
    --screen-width: min(var(--device-width), 100vw - 470px);
    --screen-height: min(var(--device-height), 100vh - 44px);

    gap: 40px;
    padding: 0 16px 0 32px;
  }

  html[data-screen-size="small"] {
    --device-width: 320px;
    --device-height: 568px;
  }

  html[data-screen-size="tablet"] {
    --device-width: 800px;
    --device-height: 1280px;
  }

  html:has(.control-panel) body {
    border-radius: 34px;
    box-shadow:
      0 0 0 8px #0b0d0c,
      0 0 0 10px #59605c,
      0 20px 50px 6px #0004;
  }

  .control-panel {
    display: block;
  }
}

.control-panel {
  flex: 1;
  box-sizing: border-box;
  min-width: 0;
  max-width: 780px;
  height: 100vh;
  padding: 20px 8px 20px 0;
  overflow-y: auto;
  font-size: 13px;
  scrollbar-width: thin;
}

.control-panel :is(h1, h2, p) {
  margin: 0;
}

.control-panel p,
.control-panel small {
  color: var(--system-secondary-text);
}

.control-panel [role="alert"] {
  color: light-dark(#b3361a, #ff9f87);
}

.control-panel > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin-bottom: 16px;
}

.control-panel hgroup {
  flex: 1 1 300px;
}

.control-panel > header button {
  flex: none;
}

.control-panel h1 {
  font: 20px/28px "Inter-SemiBold";
}

.control-panel h2 {
  font: 14px/20px "Inter-SemiBold";
}

.panel-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  column-gap: 12px;
}

.panel-card {
  display: flex;
  flex-direction: column;
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px 16px 16px;
  border-radius: 16px;
  background: var(--system-surface);
}

.control-panel :is(button, .button, select, input:not([type])) {
  box-sizing: border-box;
  min-width: 0;
  min-height: 36px;
  padding: 8px 12px;
  border: 0;
  border-radius: 10px;
  background: var(--system-background);
  color: inherit;
  font: inherit;
}

.control-panel :is(button, .button) {
  position: relative;
  font-family: "Inter-Medium";
  text-align: center;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}

.control-panel :is(button, .button):hover {
  background: var(--system-accent-tint);
}

.control-panel :is(button, .button):active,
.control-panel button:disabled {
  opacity: 0.6;
}

.control-panel button.primary,
.control-panel button.primary:hover {
  background: var(--system-accent);
  color: var(--system-on-accent);
}

.control-panel input:not([type]) {
  border: 1px solid var(--system-border);
  background: none;
}

.control-panel input[type="file"] {
  position: absolute;
  width: 1px;
  opacity: 0;
}

.control-panel .button:has(:focus-visible) {
  outline: auto;
}

.control-panel code {
  font-size: 12px;
  overflow-wrap: anywhere;
}

.button-row {
  display: flex;
  align-items: center;
  gap: 6px;
}

.button-row > * {
  flex: 1;
}

.button-row > :is(.compact, img) {
  flex: none;
}

.button-row img {
  height: 72px;
}

.control-panel button.tile {
  display: grid;
  justify-items: center;
  gap: 2px;
  padding: 10px 0 8px;
}

.control-panel button svg {
  flex: none;
  color: var(--system-accent);
}

.tag-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

.control-panel .tag-grid button {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 8px;
  text-align: left;
}

.tag-grid small {
  display: block;
  font: 11px/14px "Inter-Regular";
}

.panel-clock strong {
  margin-right: 6px;
  color: var(--system-text);
  font: 26px/32px "Inter-Light";
  font-variant-numeric: tabular-nums;
}
