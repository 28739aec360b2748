@import "./systemWindows.css";

.app-window,
.splash-screen,
.system-window,
.system-scrim,
.system-bars,
.camera-image {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
}

.app-window,
.app-window[hidden] {
  display: flex;
  flex-direction: column;
  isolation: isolate;
}

/* Keeps its layout, as a stopped Activity does. */
.app-window[hidden] {
  visibility: hidden;
  opacity: 0;
}

.splash-screen {
  z-index: 1;
  display: grid;
  place-items: center;
  background: var(--system-background);
}

.camera-image {
  background: radial-gradient(circle at 45% 35%, #4d574f, #1c221e 75%);
}

.camera-image[data-torch="true"] {
  filter: brightness(1.6);
}

.camera-image[data-active="false"] {
  background: #000;
}

/* react-native-web's Modal has z-index 9999. */
.system-window,
.system-scrim {
  z-index: 10000;
}

:where(.system-window, .system-scrim) :is(h1, p) {
  margin: 0;
  font: inherit;
}

:where(.system-window, .system-scrim) button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

:where(.system-window, .system-scrim) button:active {
  opacity: 0.7;
}

/*
 * react-native-web's StatusBar does nothing, so the bars take their colour from the pixels
 * beneath them: one layer inverts those, and the other removes their hue.
 */
.system-bars {
  z-index: 10001;
  color: #fff;
  pointer-events: none;
}

.inverting-layer {
  mix-blend-mode: difference;
}

.desaturating-layer {
  mix-blend-mode: saturation;
}

.status-bar,
.gesture-bar {
  display: flex;
  align-items: center;
  cursor: pointer;
  pointer-events: auto;
}

.status-bar {
  gap: 5px;
  box-sizing: border-box;
  height: var(--status-bar-height);
  padding: 10px 22px 0 24px;
  font: 13px/16px "Inter-SemiBold";
}

.status-bar::before {
  content: attr(data-time);
  margin-right: 2px;
}

.status-bar span {
  flex: 1;
}

.gesture-bar {
  position: absolute;
  bottom: 0;
  left: calc(50% - 54px);
  height: var(--gesture-bar-height);
}

.gesture-bar::before {
  content: "";
  width: 108px;
  height: 4px;
  border-radius: 2px;
  background: currentColor;
  opacity: 0.75;
}

.toast {
  position: absolute;
  bottom: 96px;
  left: 50%;
  z-index: 10002;
  width: max-content;
  max-width: 75%;
  padding: 12px 18px;
  border-radius: 24px;
  background: #2e3136;
  box-shadow: 0 2px 10px #0004;
  color: #f1f1f5;
  translate: -50%;
  pointer-events: none;
}

.switch-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  cursor: pointer;
}

.switch {
  flex: none;
  width: 40px;
  height: 24px;
  margin: 0;
  padding: 4px;
  border-radius: 12px;
  background: var(--system-border);
  cursor: pointer;
  appearance: none;
}

.switch::before {
  content: "";
  display: block;
  width: 16px;
  height: 16px;
  border-radius: 50%;
  background: var(--system-secondary-text);
  transition: translate 150ms;
}

.switch:checked {
  background: var(--system-accent);
}

.switch:checked::before {
  background: var(--system-on-accent);
  translate: 16px;
}

.switch:disabled {
  opacity: 0.4;
  cursor: default;
}

.system-scrim {
  display: grid;
  place-items: center;
  background: #0008;
}

.system-dialog {
  display: grid;
  box-sizing: border-box;
  width: min(312px, 100% - 32px);
  padding: 24px;
  border-radius: 28px;
  background: var(--system-surface);
  color: var(--system-text);
}

.permission-dialog h1 {
  margin-bottom: 16px;
  font: 18px/26px "Inter-Medium";
  text-align: center;
}

.permission-dialog button {
  height: 52px;
  margin-top: 4px;
  border-radius: 12px;
  background: var(--system-accent-tint);
  font-family: "Inter-Medium";
}

.time-field {
  display: grid;
  gap: 16px;
  color: var(--system-secondary-text);
}

.time-field input {
  min-width: 0;
  padding: 12px;
  border: 0;
  border-radius: 12px;
  background: var(--system-accent-tint);
  color: var(--system-text);
  font: 36px/48px "Inter-Regular";
}

.dialog-actions {
  margin: 16px -12px -12px auto;
}

.dialog-actions button {
  padding: 14px 16px;
  color: var(--system-accent);
  font-family: "Inter-SemiBold";
}
