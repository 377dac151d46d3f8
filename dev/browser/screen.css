/* The document itself is the phone's screen, so that whatever the app attaches to the body stays inside the frame. */
html {
  --screen-width: 100vw;
  --screen-height: 100dvh;
  --screen-top: 0px;
  --screen-left: 0px;
  --screen-radius: 0px;
  --system-font: 15px/1.35 system-ui, sans-serif;
  --system-ground: #e4e7ec;
  --system-card: #fafafc;
  --system-text: #111;
  --system-muted: #5c5c63;
  --system-line: #d1d1d6;
  --system-tint: #0a5dd0;
  width: var(--screen-width);
  height: var(--screen-height);
  margin: var(--screen-top) 0 0 var(--screen-left);
  overflow: hidden;
  background: var(--system-ground);
}
body {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  height: 100%;
  overflow: hidden;
}
#root:empty {
  align-items: center;
  justify-content: center;
  background: #1c2a4e;
  color: #fff;
  font: var(--system-font);
}
#root:empty::after {
  content: attr(data-status);
}

/* Narrower than the app's gutter, so that it covers no control. */
.panel-handle {
  position: fixed;
  top: 38%;
  right: 0;
  z-index: 100001;
  width: 8px;
  height: 56px;
  padding: 0;
  border: 0;
  border-radius: 6px 0 0 6px;
  background: #8888;
  cursor: pointer;
}

@media (prefers-color-scheme: dark) {
  html {
    --system-ground: #34373d;
    --system-card: #242426;
    --system-text: #f5f5f7;
    --system-muted: #aeaeb2;
    --system-line: #48484a;
    --system-tint: #6cb4ff;
  }
}

@media (min-width: 1200px) {
  html {
    --screen-width: 390px;
    --tallest: 844px;
    --screen-height: min(var(--tallest), 100vh - 48px);
    --screen-top: calc((100vh - var(--screen-height)) / 2);
    --screen-left: calc((100vw - var(--screen-width) - 370px) / 2);
    --screen-radius: 26px;
  }
  html[data-screen='small'] {
    --screen-width: 320px;
    --tallest: 568px;
  }
  html[data-screen='tablet'] {
    --screen-width: 768px;
    --tallest: 1024px;
  }
  body {
    transform: translate(0);
  }
  body::after {
    content: '';
    position: fixed;
    inset: 0;
    z-index: 100002;
    border-radius: var(--screen-radius);
    box-shadow:
      0 0 0 12px #0b0d12,
      0 20px 50px 12px #0004;
    pointer-events: none;
  }
}
