@font-face {
  font-family: Inter;
  src: url('../../../src/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('../../../src/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: 'Source Serif';
  font-weight: 700;
  src: url('../../../src/assets/fonts/SourceSerif4-Bold.ttf');
}

:root {
  --page: light-dark(#dde1e9, #24262c);
  --card: light-dark(#ffffff, #131417);
  --surface: light-dark(#f3f5f9, #24262c);
  --text: light-dark(#0f172a, #f5f6f8);
  --text-secondary: light-dark(#475569, #a7aebb);
  color-scheme: light dark;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font: 13px/1.45 Inter;
}

main {
  box-sizing: border-box;
  min-height: 100vh;
  padding: 16px;
  display: flex;
  flex-wrap: wrap;
  gap: 32px 56px;
  align-items: center;
  justify-content: center;
}

.phone {
  position: relative;
  padding: 11px;
  border-radius: 58px;
  background: #050506;
  box-shadow:
    0 0 0 1.5px #565a63,
    0 28px 60px -20px #0f172a99;
}

.phone iframe {
  display: block;
  border: 0;
  border-radius: 47px;
}

.phone::after {
  content: '';
  position: absolute;
  top: 20px;
  left: calc(50% - 52px);
  width: 104px;
  height: 29px;
  border-radius: 15px;
  background: #000000;
}

.phone[data-width='320'] {
  border-radius: 24px;

  iframe {
    border-radius: 13px;
  }

  &::after {
    display: none;
  }
}

aside {
  box-sizing: border-box;
  width: min(100%, 520px);
  padding: 24px;
  display: grid;
  gap: 18px;
  border-radius: 24px;
  background: var(--card);
}

aside header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

aside footer {
  color: var(--text-secondary);
}

h1 {
  margin: 0;
  font: 700 24px 'Source Serif';
}

h2,
legend {
  margin: 0 0 8px;
  padding: 0;
  color: var(--text-secondary);
  font-size: 11px;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

fieldset {
  margin: 0;
  padding: 0;
  border: 0;
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

button {
  padding: 7px 13px;
  border: 0;
  border-radius: 999px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

button:active {
  opacity: 0.6;
}

button[aria-pressed='true'] {
  background: var(--text);
  color: var(--card);
}

.credentials {
  padding: 14px 16px;
  display: grid;
  gap: 12px;
  border-radius: 16px;
  background: var(--surface);

  h2 {
    margin: 0;
  }

  p {
    margin: 2px 0 0;
    display: grid;
    grid-template-columns: 58px 1fr auto;
    gap: 8px;
    align-items: center;
  }

  code {
    font-size: 12px;
    overflow-wrap: anywhere;
  }

  button {
    padding: 3px 11px;
    background: var(--card);
  }
}
