@import '@xterm/xterm/css/xterm.css';

@font-face {
  font-family: 'Roboto Mono';
  src: url('../../assets/fonts/RobotoMono-Regular.ttf');
}

* {
  touch-action: none;
}

body {
  position: relative;
  user-select: none;
  -webkit-user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: none;
}

#root,
.xterm .xterm-viewport {
  overflow: hidden;
  background: var(--page);
}

/* xterm.js keeps 14 px for its scroll bar. A phone needs only the first 6 of them. */
#root {
  margin-right: -8px;
}

.xterm {
  box-sizing: border-box;
  height: 100%;
  padding: 6px 0 2px 8px;
}

/* Safari takes no typing in a field that cannot be selected, and zooms in on one with smaller text. */
.xterm textarea {
  -webkit-user-select: text;
  font-size: 16px;
  caret-color: transparent;
}

/* xterm.js moves the unseen field along with its cursor, which costs each echo a layout. */
.xterm .xterm-helper-textarea {
  top: 0 !important;
  left: 0 !important;
}

/* A row that changes is laid out and painted without the others. */
.xterm-rows > div {
  contain: strict;
}

.handle {
  position: absolute;
  top: 0;
  z-index: 20;
  width: 44px;
  height: 44px;
}

.handle::before {
  content: '';
  position: absolute;
  width: 18px;
  height: 18px;
  background: var(--blue);
}

.handle.start {
  left: -32px;
}

.handle.start::before {
  right: 12px;
  border-radius: 50% 0 50% 50%;
}

.handle.end {
  left: -12px;
}

.handle.end::before {
  left: 12px;
  border-radius: 0 50% 50%;
}
