.tillside {
  --tillside-primary: #0f0f0f;
  --tillside-accent: #d9b45b;
  --tillside-surface: #f3f5f9;
  --tillside-text: #0f172a;
  --tillside-text-secondary: #475569;
  --tillside-divider: #e2e6ee;
  --tillside-input-border: #8a94a6;
  --tillside-danger: #be123c;
  --tillside-card-padding: 28px;

  max-width: 800px;
  margin-block-start: 20px;
  color: var(--tillside-text);
  font-size: 14px;
  line-height: 1.5;
}

.tillside p {
  margin: 0;
  font-size: 14px;
}
.tillside .tillside-hint {
  color: var(--tillside-text-secondary);
}
.tillside .tillside-error {
  color: var(--tillside-danger);
  font-weight: 500;
}
.tillside .is-success {
  background: #dcfce7;
  color: #166534;
}
.tillside .is-warning {
  background: #fef3c7;
  color: #92400e;
}
.tillside .tillside-banner.is-danger {
  background: #ffe4e6;
  color: var(--tillside-danger);
}

/* Header, banners and cards */

.tillside-header {
  display: flex;
  gap: 18px;
  align-items: center;
  padding: var(--tillside-card-padding);
  border-radius: 18px;
  background: var(--tillside-primary);
  color: #a7aebb;
}
.wrap.tillside h1 {
  padding: 0;
  color: #fff;
  font:
    700 28px/1.25 Georgia,
    serif;
}
.tillside .dashicons.tillside-logo,
.tillside .dashicons.tillside-icon {
  display: grid;
  flex: none;
  place-content: center;
}
.tillside .tillside-logo {
  width: 56px;
  height: 56px;
  border-radius: 14px;
  background: var(--tillside-accent);
  color: var(--tillside-primary);
  font-size: 32px;
}
.tillside .tillside-icon {
  width: 44px;
  height: 44px;
  border-radius: 12px;
  background: var(--tillside-surface);
  font-size: 22px;
}
.tillside-banner {
  display: flex;
  gap: 10px;
  margin-block-start: 16px;
  padding: 14px 18px;
  border-radius: 14px;
}
.tillside-card {
  margin-block-start: 16px;
  padding: var(--tillside-card-padding);
  border: 1px solid var(--tillside-divider);
  border-radius: 18px;
  background: #fff;
}
.tillside-card h2 {
  margin: 0 0 4px;
  color: inherit;
  font-size: 19px;
  font-weight: 700;
}
.tillside-card h3 {
  margin: 0;
  color: inherit;
  font-size: 15px;
  font-weight: 700;
}

.tillside-card > h3 {
  margin-block-start: 24px;
  padding-block-start: 20px;
  border-block-start: 1px solid var(--tillside-divider);
}

/* Controls */

.wp-core-ui .tillside-card .button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  margin: 0;
  padding: 0 18px;
  border: 0;
  border-radius: 12px;
  background: #e8ecf3;
  color: var(--tillside-text);
  font-size: 14px;
  font-weight: 600;
  line-height: 1.3;
}
.wp-core-ui .tillside-card .button-primary {
  background: var(--tillside-primary);
  color: #fff;
}
.wp-core-ui .tillside-card .button.is-danger {
  background: var(--tillside-surface);
  color: var(--tillside-danger);
}
.wp-core-ui .tillside-card .button:hover {
  opacity: 0.85;
}
.wp-core-ui .tillside-card .button:active {
  opacity: 0.7;
}
.wp-core-ui .tillside-card .button:focus {
  box-shadow: none;
}
.wp-core-ui .tillside-card .button:focus-visible {
  outline: 2px solid var(--tillside-primary);
  outline-offset: 2px;
}

.tillside-form {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  margin-block-start: 16px;
}
.tillside-field {
  display: grid;
  gap: 6px;
  margin-block-start: 14px;
}
.tillside-field label {
  font-weight: 600;
  overflow-wrap: anywhere;
}
.tillside-field-row {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(136px, auto);
  gap: 8px;
}
.tillside .tillside-field-row input,
.tillside .tillside-field-row output {
  box-sizing: border-box;
  width: 100%;
  min-height: 44px;
  margin: 0;
  padding: 10px 14px;
  border: 1px solid var(--tillside-input-border);
  border-radius: 12px;
  color: var(--tillside-text);
  line-height: 22px;
}
.tillside .tillside-field-row output {
  border-color: var(--tillside-divider);
  background: var(--tillside-surface);
  font-family: ui-monospace, Menlo, Consolas, monospace;
  font-size: 13px;
  word-break: break-all;
  user-select: all;
}
.tillside .tillside-field-row input:focus {
  border-color: var(--tillside-primary);
  box-shadow: 0 0 0 1px var(--tillside-primary);
}
.tillside .tillside-field-row input[aria-invalid] {
  border-color: var(--tillside-danger);
  box-shadow: 0 0 0 1px var(--tillside-danger);
}
.tillside-field-row p {
  grid-column: 1 / -1;
}

/* Setup steps */

.tillside-steps {
  margin: 20px 0 0;
  list-style: none;
}
.tillside-steps > li {
  position: relative;
  margin: 0;
  padding-block: 5px 24px;
  padding-inline-start: 48px;
  counter-increment: step;
}
.tillside-steps > li:last-child {
  padding-block-end: 0;
}
.tillside-steps > li::before {
  content: counter(step);
  position: absolute;
  inset-block-start: 0;
  inset-inline-start: 0;
  display: grid;
  place-content: center;
  width: 32px;
  height: 32px;
  border-radius: 50%;
  background: var(--tillside-primary);
  color: #fff;
  font-weight: 700;
}
.tillside-steps > li.is-done::before {
  content: '\f15e' / '';
  background: #dcfce7;
  color: #166534;
  font: 18px/1 dashicons;
}
.tillside-steps > li:not(:last-child)::after {
  content: '';
  position: absolute;
  inset-block: 38px 6px;
  inset-inline-start: 15px;
  width: 2px;
  background: var(--tillside-divider);
}

.tillside-new-key {
  margin-block-start: 16px;
  padding: 18px;
  border-radius: 14px;
  outline: 0;
  background: var(--tillside-primary);
  color: #fff;
}
.tillside-new-key .tillside-field {
  margin-block: 0 12px;
}
.tillside .tillside-new-key output {
  border-color: #2b2d33;
  background: #1c1d21;
  color: #fff;
}
.tillside-new-key a,
.tillside-new-key a:is(:hover, :focus) {
  color: var(--tillside-accent);
  white-space: nowrap;
}
.wp-core-ui .tillside-card .tillside-new-key .button {
  outline-color: #fff;
  background: var(--tillside-accent);
  color: var(--tillside-primary);
}

/* Keys */

.tillside-keys {
  margin: 16px 0 0;
}
.tillside-keys li {
  display: flex;
  gap: 14px;
  align-items: center;
  margin: 0;
  padding-block: 14px;
  border-block-start: 1px solid var(--tillside-divider);
}
.tillside-keys li:last-child {
  padding-block-end: 0;
}
.tillside-key-text {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}
.tillside-key-text strong {
  font-size: 15px;
}
.tillside .tillside-key-text p {
  font-size: 13px;
}
.tillside-badge {
  padding: 3px 10px;
  border-radius: 999px;
  background: #e8ecf3;
  color: #334155;
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
.tillside-empty {
  display: grid;
  gap: 2px;
  justify-items: center;
  padding-block: 20px 12px;
  text-align: center;
}
.tillside-empty strong {
  margin-block-start: 8px;
  font-size: 15px;
}

@media (max-width: 600px) {
  .tillside {
    --tillside-card-padding: 18px;
  }
  .wrap.tillside h1 {
    font-size: 22px;
  }
  .tillside-steps > li {
    padding-inline-start: 42px;
  }
  .tillside-field-row {
    grid-template-columns: minmax(0, 1fr);
  }
  .tillside-field-row .button {
    order: 1;
  }
  .tillside-keys li {
    flex-wrap: wrap;
    row-gap: 8px;
  }
  .tillside-key-text {
    flex-basis: calc(100% - 58px);
  }
  .tillside-keys .tillside-badge {
    margin-inline: 58px auto;
  }
}
