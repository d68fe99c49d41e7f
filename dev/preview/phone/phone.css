:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  color-scheme: light dark;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  background: Canvas;
}

#startup-error {
  margin: 0;
  background: Canvas;
  padding: var(--inset-top) 16px;
  overflow-wrap: anywhere;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A native header insets its right action, and truncates the title before it reaches an action. */
div:has(> div > h1[aria-level='1']) > div {
  min-width: max-content !important;

  &:has(> h1) {
    min-width: 0 !important;
    flex-shrink: 1 !important;
  }

  &:last-child > :last-child {
    margin-right: 16px !important;
  }
}

/* react-native-safe-area-context measures env(safe-area-inset-*), which a page cannot set. */
body > div[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* The blend mode keeps the system bars legible on any screen; StatusBar does nothing on the web. */
.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  height: var(--inset-top);
  padding: 0 9%;
  display: flex;
  align-items: center;
  justify-content: space-between;
  font: 15px Inter-SemiBold;
}

.status-bar::before {
  content: '9:41';
}

.home-indicator {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

/* The smallest phones have a short status bar and a physical home button. */
@media (max-width: 359px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .status-bar {
    font-size: 12px;
  }

  .home-indicator {
    display: none;
  }
}
