.pdf-view,
.scanner-view {
  position: absolute;
  inset: 0;
}
.pdf-view {
  padding: 12px;
  overflow-y: auto;
}
.pdf-view canvas {
  display: block;
  width: 100%;
  margin-bottom: 12px;
  box-shadow: 0 1px 6px #0004;
}
.scanner-view {
  display: grid;
  place-content: center;
  justify-items: center;
  background: radial-gradient(#2a2d33, #08090b);
  color: #fff;
  font: var(--system-font);
}
.scanner-view[data-torch='true'] {
  background: radial-gradient(#6b6758, #08090b);
}
.scanner-view button {
  min-height: 48px;
  padding: 0 20px;
  border: 0;
  border-radius: 24px;
  background: #fff;
  color: #111;
  font: inherit;
  cursor: pointer;
}
