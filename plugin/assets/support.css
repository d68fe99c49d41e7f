/* Fonts, text colour, links and buttons come from the theme. Tints are translucent, so they suit light and dark themes. */
.tillside-support {
  --tillside-tint: rgb(128 128 128 / 10%);
  --tillside-divider: rgb(128 128 128 / 30%);
  --tillside-error: #d63638;
  --tillside-success: #00a32a;

  display: grid;
  grid-template-columns: minmax(0, 44rem);
  gap: 2rem;
  overflow-wrap: anywhere;
}

.tillside-support,
.tillside-support * {
  box-sizing: border-box;
}

.tillside-support p {
  margin: 0;
}

.tillside-support .tillside-support__heading {
  margin: 0 0 0.5rem;
  font-size: 1.4em;
  line-height: 1.25;
}

.tillside-support__detail {
  font-size: max(0.8em, 0.8125rem);
  opacity: 0.8;
}

.tillside-support__detail strong {
  margin-inline-end: 0.4em;
  font-weight: 600;
}

.tillside-support__summary,
.tillside-support__actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.75rem 1rem;
}

.tillside-support__actions > a {
  font-size: 0.9em;
}

.tillside-support__status {
  flex: none;
  padding: 0.2em 0.85em;
  border: 1px solid var(--tillside-divider);
  border-radius: 2em;
  font-size: max(0.75em, 0.8125rem);
  font-weight: 500;
}

.tillside-support .tillside-support__form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1.25rem;
  margin: 0;
}

.tillside-support .button {
  justify-self: start;
  min-height: 44px;
  cursor: pointer;
}

.tillside-support__field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(15rem, 100%), 1fr));
  gap: 1.25rem;
}

.tillside-support__field label {
  display: block;
  margin-bottom: 0.35rem;
  font-size: max(0.85em, 0.875rem);
  font-weight: 600;
}

/* :where() has no specificity, so a theme that styles form controls takes precedence. */
:where(.tillside-support__field .input-text) {
  padding: 0.7rem 0.85rem;
  border: 1px solid rgb(128 128 128 / 80%);
  border-radius: 4px;
  background: Field;
  color: FieldText;
}

/* iOS zooms the page when a focused control has text under 16px. */
.tillside-support__field .input-text {
  display: block;
  width: 100%;
  min-height: 48px;
  font-family: inherit;
  font-size: max(0.85em, 16px);
}

.tillside-support__field textarea.input-text {
  height: auto;
  line-height: 1.5;
  resize: vertical;
}

.tillside-support__field .input-text[aria-invalid='true'] {
  border: 2px solid var(--tillside-error);
}

.tillside-support .tillside-support__field-error {
  margin-top: 0.35rem;
  color: color-mix(in srgb, var(--tillside-error) 75%, currentcolor);
  font-size: max(0.8em, 0.875rem);
  font-weight: 500;
}

.tillside-support__honeypot {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.tillside-support__notice {
  padding: 0.85rem 1rem;
  border-inline-start: 4px solid var(--tillside-divider);
  border-radius: 4px;
  background: var(--tillside-tint);
  font-size: max(0.85em, 0.875rem);
  scroll-margin-top: 8rem;
}

.tillside-support__notice--error {
  border-color: var(--tillside-error);
  background: rgb(214 54 56 / 9%);
}

.tillside-support__notice--success {
  border-color: var(--tillside-success);
  background: rgb(0 163 42 / 9%);
}

.tillside-support .tillside-support__messages,
.tillside-support .tillside-support__tickets {
  margin: 0;
  padding: 0;
  list-style: none;
}

.tillside-support .tillside-support__message {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 0.35rem;
  margin: 0;
  scroll-margin-top: 8rem;
}

.tillside-support .tillside-support__message + .tillside-support__message {
  margin-top: 1.25rem;
}

.tillside-support .tillside-support__message--customer {
  align-items: flex-end;
}

.tillside-support__body {
  max-width: 88%;
  padding: 0.75rem 1.1rem;
  border: 1px solid transparent;
  border-radius: 1rem;
  font-size: max(0.9em, 1rem);
  line-height: 1.5;
  white-space: pre-wrap;
}

.tillside-support__message--store .tillside-support__body {
  border-color: var(--tillside-divider);
  border-start-start-radius: 0.25rem;
}

.tillside-support__message--customer .tillside-support__body {
  border-start-end-radius: 0.25rem;
  background: var(--tillside-tint);
}

.tillside-support .tillside-support__tickets li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem 1rem;
  margin: 0;
  padding: 0.9rem 0;
  border-bottom: 1px solid var(--tillside-divider);
}

.tillside-support__tickets li > div {
  flex: 1 1 12rem;
}

.tillside-support__result {
  padding: clamp(1.25rem, 5vw, 2rem);
  border-radius: 8px;
  background: var(--tillside-tint);
}

.tillside-support .tillside-support__result .button {
  display: inline-block;
  margin-top: 1.5rem;
  text-decoration: none;
}
