html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}

/* Inside the phone's frame. */
body:not(:has(.preview)) * {
  scrollbar-width: none;
}
body:not(:has(.preview)) :is(input, textarea, [tabindex]:not(:focus-visible)) {
  outline: none;
}
/* A phone's multiline input grows with its text. */
body:not(:has(.preview)) textarea {
  field-sizing: content;
}
.camera-cutout,
.home-indicator {
  position: fixed;
  left: 50%;
  z-index: 10000;
  translate: -50%;
  border-radius: 20px;
  pointer-events: none;
}
.camera-cutout {
  top: 9px;
  width: 116px;
  height: 32px;
  background: #000;
}
.home-indicator {
  bottom: 8px;
  width: 136px;
  height: 5px;
  background: #74837e;
}

/* Around it. */
.preview {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 32px;
  padding: 16px;
  overflow: auto;
  background: #e6e2d9;
  color: #13211e;
  font:
    14px/20px system-ui,
    sans-serif;
}
.phone {
  flex: none;
  width: 390px;
  height: 844px;
  max-height: calc(100vh - 44px);
  border: 6px solid #13211e;
  border-radius: 54px;
  background: #07423a;
}
.panel {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 480px;
  min-width: 300px;
  overflow: auto;
}
.panel h1 {
  margin: 8px 0 0;
  font-size: 20px;
}
.panel h2 {
  margin: 0;
  font-size: 14px;
}
.panel section {
  display: grid;
  gap: 10px;
  padding: 16px;
  border-radius: 16px;
  background: #fff;
}
.panel small {
  color: #56625e;
  overflow-wrap: anywhere;
}
.panel :is(button, select) {
  max-width: 220px;
  padding: 8px 12px;
  border: 0;
  border-radius: 10px;
  background: #ece9e1;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.panel button:hover {
  background: #dff1ea;
}
.panel summary {
  cursor: pointer;
}
.panel label,
.controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.email {
  width: 100%;
  height: 600px;
  margin-top: 8px;
  border: 0;
  border-radius: 12px;
}
