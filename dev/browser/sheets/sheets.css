.system-sheet {
  position: fixed;
  inset: 0;
  z-index: 100000;
  display: flex;
  align-items: center;
  justify-content: center;
  background: #0006;
  color: var(--system-text);
  font: var(--system-font);
  text-align: center;
}
.system-sheet > * {
  box-sizing: border-box;
  width: 280px;
  padding-top: 20px;
  overflow: hidden;
  border-radius: 18px;
  background: var(--system-card);
  box-shadow: 0 12px 40px #0005;
}
.system-sheet h2 {
  margin: 0 20px;
  font-size: 17px;
  font-weight: 600;
}
.system-sheet p {
  margin: 4px 20px 0;
  color: var(--system-muted);
  overflow-wrap: anywhere;
}
.system-sheet svg {
  width: 56px;
  margin-bottom: 6px;
  fill: none;
  stroke: var(--system-tint);
  stroke-width: 1.4;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.system-sheet input {
  margin-top: 16px;
  padding: 10px;
  border: 1px solid var(--system-line);
  border-radius: 10px;
  font: inherit;
  font-size: 17px;
  color-scheme: light dark;
}
.system-sheet .actions {
  display: flex;
  flex-direction: row-reverse;
  gap: 1px;
  margin-top: 20px;
  padding-top: 1px;
  background: var(--system-line);
}
.system-sheet button {
  flex: 1;
  min-height: 48px;
  border: 0;
  outline-offset: -6px;
  background: var(--system-card);
  color: var(--system-tint);
  font: inherit;
  font-size: 17px;
  cursor: pointer;
}
.system-sheet button:first-child {
  font-weight: 600;
}
.system-sheet button:is(:active, :focus-visible) {
  outline: 0;
  background: var(--system-ground);
}

/* Like Face ID, it floats over the app without dimming it. */
.system-sheet.biometric {
  background: none;
  pointer-events: none;
}
.system-sheet.biometric > * {
  align-self: flex-start;
  margin-top: 20px;
  pointer-events: auto;
}

.system-sheet.bottom > * {
  align-self: flex-end;
  width: 100%;
  max-width: 480px;
  border-radius: 18px 18px 0 0;
}
.system-sheet:is(.bottom, .fullscreen) .actions {
  flex-direction: column;
}

.system-sheet.fullscreen {
  --system-card: #000;
  --system-ground: #1c1c1e;
  --system-text: #fff;
  --system-muted: #aeaeb2;
  --system-line: #38383a;
  --system-tint: #ffd60a;
}
.system-sheet.fullscreen > * {
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  border-radius: 0;
}
.system-sheet.fullscreen img {
  flex: 1;
  min-height: 0;
  width: 100%;
  object-fit: contain;
}
.system-sheet.fullscreen .actions {
  margin-top: auto;
}

.system-sheet dl {
  display: grid;
  grid-template-columns: auto 1fr;
  margin: 16px 20px 48px;
  text-align: left;
}
.system-sheet :is(dt, dd) {
  margin: 0;
  padding: 12px 12px 12px 0;
  border-bottom: 1px solid var(--system-line);
}
.system-sheet dt {
  color: var(--system-muted);
}
.system-sheet dd {
  overflow-wrap: anywhere;
}

/* A modal dialog is placed against the window, not the phone's screen. */
dialog.system-sheet {
  inset: var(--screen-top) auto auto var(--screen-left);
  width: var(--screen-width);
  height: var(--screen-height);
  max-width: none;
  max-height: none;
  padding: 0;
  border: 0;
  border-radius: var(--screen-radius);
}
dialog.system-sheet::backdrop {
  background: none;
}
