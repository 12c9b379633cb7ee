:root {
  color-scheme: light dark;
}
body {
  margin: 0;
  overflow: hidden;
  background: light-dark(#d8e4ec, #1f3647);
}
#root {
  display: flex;
  height: 100dvh;
  justify-content: center;
}

.phone {
  position: relative;
  display: flex;
  width: 100%;
  max-width: 390px;
  overflow: hidden;
  isolation: isolate;
}
.phone * {
  scrollbar-width: none;
  user-select: none;
}
.phone :is(input, textarea) {
  outline: none;
  user-select: text;
  field-sizing: content;
}
.phone input[type='date'] {
  padding: 12px;
  border: 1px solid gray;
  border-radius: 12px;
  font: 16px Inter_400Regular;
}
/* A covered screen keeps its layout, as on a phone; at zero height a list renders every row. */
.phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
/* react-native-web ignores `thumbColor` on a switch that is on. */
.phone div:has(+ input[role='switch']) {
  background-color: white !important;
}

aside {
  color: CanvasText;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.panel {
  box-sizing: border-box;
  width: 360px;
  height: 100%;
  padding: 8px 20px;
  overflow: auto;
}
.panel h2 {
  margin: 20px 0 8px;
  font-size: 14px;
}
.panel :is(a, label) {
  display: inline-block;
  margin-right: 12px;
  color: inherit;
}
.card {
  display: block;
  box-sizing: border-box;
  width: 100%;
  margin-bottom: 8px;
  padding: 12px;
  border: 0;
  border-radius: 12px;
  background: Canvas;
  font: inherit;
  text-align: left;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.card b {
  display: block;
}
.panel-toggle {
  display: none;
}

@media (max-width: 760px) {
  .panel {
    display: none;
  }
  .panel.open {
    position: fixed;
    inset: 0;
    display: block;
    width: 100%;
    background: light-dark(#d8e4ec, #1f3647);
  }
  .panel-toggle {
    position: fixed;
    top: 0;
    left: 50%;
    z-index: 1;
    display: block;
    border: 0;
    border-radius: 0 0 8px 8px;
    background: CanvasText;
    color: Canvas;
    font-size: 11px;
    translate: -50%;
  }
}
