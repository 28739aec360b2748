.system-window {
  display: flex;
  flex-direction: column;
  padding: calc(var(--status-bar-height) + 8px) 16px calc(var(--gesture-bar-height) + 12px);
  overflow-y: auto;
  background: var(--system-background);
}

.launcher {
  background:
    radial-gradient(circle at 100% 45%, #3d4c96, transparent 45%),
    radial-gradient(circle at 0% 75%, #5d3873, transparent 50%), #11152b;
  color: #fff;
}

.launcher .launcher-date {
  margin: 4vh 12px;
  font: 24px/32px "Inter-Light";
}

.launcher-apps,
.launcher-dock {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  align-content: start;
  row-gap: 22px;
}

.launcher-apps {
  flex: 1;
  overflow-y: auto;
  scrollbar-width: none;
}

.launcher-dock {
  padding: 14px 0 10px;
  border-radius: 28px;
  background: #ffffff1f;
}

.launcher button {
  display: grid;
  justify-items: center;
  gap: 4px;
  font-size: 12px;
}

.launcher button span {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.other-app {
  gap: 12px;
}

.other-app header {
  display: flex;
  align-items: center;
  gap: 12px;
  height: 48px;
  font: 20px/28px "Inter-SemiBold";
}

.other-app-post {
  flex: 1;
  border-radius: 20px;
}

.system-settings > * {
  flex: none;
}

.system-settings > button {
  display: grid;
  place-items: center;
  width: 48px;
  height: 48px;
  margin-left: -4px;
}

.system-settings > h1 {
  margin: 16px 8px 24px;
  font-size: 30px;
  line-height: 38px;
}

.system-settings > p {
  margin: 0 8px 8px;
  color: var(--system-accent);
  font-family: "Inter-Medium";
}

.system-settings .switch-row {
  margin-bottom: 3px;
  padding: 16px;
  border-radius: 14px;
  background: var(--system-surface);
  font-size: 16px;
}

.block-overlay {
  gap: 8px;
  background: #0c2a1b;
  color: #f1f8f2;
  text-align: center;
}

.block-overlay div {
  margin: auto 0;
  font-size: 16px;
}

.block-overlay div h1 {
  margin-bottom: 8px;
  font: 28px/34px "Inter-Bold";
}

.block-overlay time {
  display: block;
  margin-top: 24px;
  font: 60px/64px "Inter-Light";
}

.block-overlay button {
  height: 48px;
  border: 1px solid #3c5c49;
  border-radius: 10px;
  font: 16px "Inter-SemiBold";
}

.block-overlay button:first-of-type {
  background: #8ce8b0;
  color: #08230f;
}

.notification-shade {
  gap: 4px;
  background: #0c0e12e6;
  color: #e4e6ec;
  backdrop-filter: blur(16px);
}

.notification-shade > h1 {
  margin: 12px 8px 16px;
  font: 20px/28px "Inter-Medium";
}

.notification-shade > p {
  margin-top: 48px;
  text-align: center;
}

.notification-shade button {
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 16px;
  border-radius: 22px;
  background: #2a2e36;
  font-variant-numeric: tabular-nums;
  text-align: left;
}

.notification-shade strong {
  display: block;
  font: 15px/22px "Inter-SemiBold";
}
