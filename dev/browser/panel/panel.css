.control-panel {
  position: fixed;
  inset: 0 0 0 auto;
  z-index: 100001;
  box-sizing: border-box;
  width: min(330px, 100vw);
  padding: 16px;
  overflow-y: auto;
  background: var(--system-card);
  box-shadow: 0 8px 40px #0003;
  color: var(--system-text);
  color-scheme: light dark;
  font: var(--system-font);
  font-size: 13px;
}
.control-panel section {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 14px;
}
.control-panel :is(h2, h3, p, label, .wide-only) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  margin: 0;
}
.control-panel :is(p, label) {
  height: 26px;
}
.control-panel h3 {
  color: var(--system-muted);
  font-size: 11px;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}
.control-panel :is(button, select) {
  padding: 5px 8px;
  border: 1px solid var(--system-line);
  border-radius: 8px;
  background: var(--system-card);
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.control-panel button:hover {
  background: var(--system-ground);
}
.control-panel section > button {
  flex: auto;
  color: var(--system-tint);
}
.control-panel select {
  width: 140px;
}
.control-panel summary {
  margin-top: 14px;
  cursor: pointer;
}
.control-panel details button {
  display: grid;
  width: 100%;
  margin-top: 6px;
  text-align: left;
}
.control-panel small {
  color: var(--system-muted);
}

@media (width < 1200px) {
  .control-panel .wide-only {
    display: none;
  }
}
@media (min-width: 1200px) {
  .control-panel {
    inset: 50% auto auto calc(100% + 44px);
    max-height: calc(100vh - 24px);
    border-radius: 16px;
    translate: 0 -50%;
  }
  .control-panel .narrow-only {
    display: none;
  }
}
