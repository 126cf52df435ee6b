/* Buttons, form fields and the confirmation dialog. */
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 3.25rem;
  padding: 0.5rem 1.25rem;
  border: 0;
  border-radius: 0.75rem;
  background: var(--surface-variant);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  text-align: center;
  cursor: pointer;
}
.button:hover {
  filter: brightness(0.95);
  text-decoration: none;
}
.button:active {
  filter: brightness(0.88);
}
.button:disabled {
  opacity: 0.5;
  cursor: not-allowed;
}
.button.primary {
  background: var(--accent);
  color: #15171b;
}
.button.danger {
  background: var(--error-container);
  color: var(--error);
}
.button.small {
  min-height: 2.75rem;
  padding-inline: 1rem;
}
.text-link {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 2.75rem;
  font-weight: 600;
}
.actions,
.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
}
.toolbar {
  align-items: end;
}
.toolbar .field {
  flex: 1 1 11rem;
}
.form-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(12rem, 100%), 1fr));
  gap: 1rem;
}
.field {
  display: grid;
  align-content: start;
  gap: 0.375rem;
  min-width: 0;
}
.field label {
  font-size: 0.875rem;
  font-weight: 600;
}
.field :is(input, select, textarea) {
  width: 100%;
  min-width: 0;
  min-height: 3.25rem;
  padding: 0.625rem 0.875rem;
  border: 1px solid var(--control-outline);
  border-radius: 0.75rem;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
.field select {
  padding-right: 2.5rem;
  background: var(--surface)
    url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24'%3E%3Cpath d='m6 9 6 6 6-6' fill='none' stroke='%238b9099' stroke-width='2'/%3E%3C/svg%3E")
    right 0.75rem center / 1.25rem no-repeat;
  text-overflow: ellipsis;
  appearance: none;
}
.field input[type='file'] {
  padding: 0.4375rem;
}
.field ::file-selector-button {
  min-height: 2.25rem;
  margin-right: 0.75rem;
  padding-inline: 0.75rem;
  border: 0;
  border-radius: 0.5rem;
  background: var(--surface-variant);
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.field input[type='color'] {
  height: 3.25rem;
  padding: 0.375rem 0.5rem;
}
.field [aria-invalid] {
  border-color: var(--error);
  box-shadow: 0 0 0 1px var(--error);
}
.field-error,
.hint {
  color: var(--text-secondary);
  font-size: 0.875rem;
}
.field-error {
  color: var(--error);
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  min-height: 2.75rem;
}
.checkbox input {
  width: 1.25rem;
  height: 1.25rem;
  accent-color: var(--accent);
}
.dialog {
  width: min(26rem, 100vw - 2rem);
  padding: 1.5rem;
  border: 1px solid var(--outline);
  border-radius: 1rem;
  background: var(--surface);
  color: inherit;
  text-align: start;
  white-space: normal;
}
.dialog::backdrop {
  background: rgb(0 0 0 / 55%);
}
.dialog .actions {
  justify-content: end;
  margin-top: 1.25rem;
}
