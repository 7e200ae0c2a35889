.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.preference-form {
  max-width: 44rem;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  text-align: start;
}
.field label {
  font-size: 0.875rem;
  font-weight: 600;
}
.field:has(.metadata) {
  margin-bottom: 6px;
}
.field input,
.select select {
  width: 100%;
  min-height: 48px;
  padding-inline: 14px;
  border-radius: 10px;
  background: var(--surface);
  font-size: 1rem;
  outline-offset: -2px;
}
.panel :is(input, select) {
  background: var(--surface-raised);
}
.field [aria-invalid='true'] {
  outline-color: var(--danger);
}
::placeholder {
  color: var(--text-muted);
  opacity: 1;
}
.error {
  color: var(--danger);
  font-size: 0.875rem;
}

.select {
  position: relative;
  display: block;
  min-width: 7.5rem;
}
.select select {
  padding-right: 36px;
  appearance: none;
  text-overflow: ellipsis;
}
.select .icon {
  position: absolute;
  top: 50%;
  right: 14px;
  width: 14px;
  color: var(--text-muted);
  translate: 0 -50%;
  pointer-events: none;
}

.search-field {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  padding-inline: 14px 4px;
  border-radius: 10px;
  background: var(--surface);
  font-size: 1rem;
}
.search-field > .icon {
  color: var(--accent);
}
.search-field input {
  flex: 1;
  width: 0;
  min-height: 48px;
  outline: 0;
  text-overflow: ellipsis;
  appearance: none;
}
.search-field:has(input:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}
.search-field .icon-button:not(:hover) {
  background-color: transparent;
  color: var(--text-muted);
}

.switch {
  position: relative;
  flex: none;
  width: 50px;
  height: 44px;
  border-radius: 22px;
}
.switch::before,
.switch::after {
  position: absolute;
  border-radius: 15px;
  content: '';
}
.switch::before {
  inset: 7px 0;
  background: var(--control);
}
.switch::after {
  top: 10px;
  left: 3px;
  width: 24px;
  height: 24px;
  background: var(--switch-thumb);
}
.switch[aria-checked='true']::before,
.switch:checked::before {
  background: var(--accent);
}
.switch[aria-checked='true']::after,
.switch:checked::after {
  translate: 20px;
}
input.switch {
  background: none;
  appearance: none;
  cursor: pointer;
}

.checkbox-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(30%, 6.5rem), 1fr));
  gap: 8px;
  border: 0;
}
.checkbox-grid.wide {
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 10rem), 1fr));
}
.checkbox-grid label {
  position: relative;
  padding-inline: 8px;
  font-size: 0.9375rem;
  cursor: pointer;
}
.checkbox-grid input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  appearance: none;
  cursor: inherit;
}
.checkbox-grid label:has(:checked) {
  background: var(--accent);
  color: var(--on-accent);
}
.checkbox-grid :checked + .icon,
.checkbox-grid input:not(:checked) ~ .icon + .icon {
  display: none;
}

.custom-item-form {
  max-width: 560px;
  margin-top: 22px;
}
.date-fields {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 5fr) minmax(0, 3fr);
  align-items: end;
  gap: 8px;
}
