button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
.button,
.chip {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  font-weight: 600;
  cursor: pointer;
}
.button {
  flex: none;
  min-height: 48px;
  padding: 0 20px;
  border: 0;
  border-radius: 12px;
  background: var(--primary);
  box-shadow: 2px 2px 0 var(--accent-decoration);
  color: var(--on-primary);
}
.button:active {
  box-shadow: none;
  translate: 2px 2px;
}
.button.outlined {
  border: 1px solid var(--primary);
  background: var(--surface);
  box-shadow: none;
  color: var(--text);
}
.button.destructive {
  background: var(--error);
  box-shadow: none;
  color: var(--surface);
}
.chip {
  min-height: 44px;
  padding: 0 14px;
  border: 1px solid var(--divider);
  border-radius: 22px;
  font-size: 0.875rem;
}
.chip:not([aria-current='true']) {
  background: var(--surface);
}
.chip:hover {
  border-color: var(--accent-decoration);
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 16px;
}
.tag-filter {
  flex-wrap: nowrap;
  padding: 4px;
  overflow-x: auto;
  white-space: nowrap;
}
.badge {
  flex: none;
  padding: 4px 10px;
  border-radius: 10px;
  background: var(--surface-variant);
  font-size: 0.75rem;
  font-weight: 700;
}
.badge.warning {
  background: var(--error-tint);
  color: var(--on-error-tint);
}

input:not([type='radio']),
textarea {
  width: 100%;
  min-height: 48px;
  padding: 12px 14px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
}
input::placeholder {
  color: var(--text-secondary);
}
input[aria-invalid='true'] {
  border: 2px solid var(--error);
}
input[type='radio'] {
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--primary);
}
fieldset {
  margin: 16px 0 0;
  padding: 0;
  border: 0;
}
label,
legend {
  margin: 16px 0 6px;
  padding: 0;
  font-size: 0.875rem;
  font-weight: 600;
}
.option {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  margin: 0;
  font-size: 1rem;
  font-weight: 400;
}
.error {
  margin: 6px 0 0;
  color: var(--error);
  font-size: 0.875rem;
  font-weight: 600;
}
.form {
  display: flex;
  flex-direction: column;
  max-width: 440px;
  margin: 24px auto;
}
.form .secondary {
  margin: 0;
}
.form .button {
  margin-top: 16px;
}
.search-form {
  display: flex;
  gap: 8px;
  max-width: 640px;
  margin-bottom: 12px;
}
.sort-form {
  display: flex;
  gap: 8px;
  max-width: 100%;
}
.sort-form select {
  min-width: 0;
  max-width: 11rem;
}
.sort-form button {
  flex: none;
}
.pager {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 16px;
  margin-top: 24px;
}
