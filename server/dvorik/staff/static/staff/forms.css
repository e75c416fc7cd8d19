.form {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
  padding: 20px;
  border-bottom: 1px solid var(--outline-variant);

  .field {
    flex: 1 1 200px;
    min-width: 0;
    max-width: 340px;
  }

  .chip {
    max-width: 100%;
    margin-bottom: 10px;
    white-space: normal;
  }
}

.field {
  > label,
  legend {
    display: block;
    margin-bottom: 6px;
    font-weight: 600;
  }

  > :is(input, textarea, select) {
    display: block;
    width: 100%;
    min-height: 44px;
    padding: 10px 12px;
    border: 1px solid var(--outline);
    border-radius: 12px;
    background: var(--surface);
  }

  > :is(input, textarea, select):focus-visible {
    outline-offset: -1px;
  }

  > select {
    padding-right: 40px;
    background: var(--chevron) right 10px center / 20px no-repeat var(--surface);
    text-overflow: ellipsis;
    appearance: none;
  }

  > [aria-invalid='true']:not(fieldset) {
    outline-color: var(--error);
    border-color: var(--error);
  }

  ::placeholder {
    color: var(--on-surface-variant);
  }

  fieldset label,
  > .option {
    display: flex;
    gap: 10px;
    padding: 5px 0;
    font-weight: 400;
    cursor: pointer;
  }

  :is(fieldset, .option) input {
    flex: none;
    width: 18px;
    height: 18px;
    margin-top: 1px;
    accent-color: var(--primary);

    /* The browser's own fill is a grey that is not in the dark palette. */
    &:not(:checked) {
      border: 1px solid var(--outline);
      border-radius: 4px;
      appearance: none;
    }

    &[type='radio']:not(:checked) {
      border-radius: 999px;
    }
  }

  .helptext,
  .errorlist {
    margin-bottom: 6px;
    color: var(--on-surface-variant);
    font-size: 0.8125rem;
  }

  .errorlist {
    color: var(--error);
    font-weight: 600;
  }
}

.search {
  display: flex;
  flex: 0 1 460px;
  min-width: 0;
  align-items: center;
  gap: 8px;
  padding: 0 16px;
  border: 1px solid var(--outline-variant);
  border-radius: 999px;
  background: var(--surface);
  color: var(--on-surface-variant);

  input {
    flex: 1;
    min-width: 0;
    height: 42px;
    outline: none;
    text-overflow: ellipsis;
    color: var(--on-surface);
  }

  input::placeholder {
    color: var(--on-surface-variant);
  }

  &:focus-within {
    outline: 2px solid var(--primary);
  }
}

.preferences {
  display: flex;
  gap: 12px;
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: 999px;
  background: var(--outline-variant);

  button {
    display: grid;
    place-items: center;
    width: 38px;
    height: 32px;
    border-radius: 999px;
    color: var(--on-surface-variant);
    font-size: 0.75rem;
    font-weight: 700;
  }

  button:disabled {
    opacity: 0.4;
  }

  [aria-pressed='true'] {
    background: var(--surface);
    color: var(--primary);
  }
}

/* iOS zooms the page when a field with smaller text gets the focus. */
@media (pointer: coarse) {
  :is(.field, .search) :is(input, textarea, select) {
    font-size: 1rem;
  }

  .field fieldset label {
    padding: 12px 0;
  }

  .segments button {
    width: 44px;
    height: 44px;
  }
}

/* The amount applies to a partial refund only. */
.form:has([value='partial']:not(:checked)) .field:has([name='amount']) {
  display: none;
}

/* These three are passed to unfold's button as `class`. */
.gradient-button,
.neutral-button,
.danger-button {
  min-height: 44px;
  border: 0;
  border-radius: 999px;
  font-weight: 700;
  white-space: normal;

  &:hover {
    filter: brightness(0.96);
  }

  &:active {
    scale: 0.97;
  }
}

.gradient-button {
  background: var(--gradient);
  color: var(--on-gradient);
  box-shadow: 0 4px 10px #10a0f740;
}

.neutral-button {
  background: var(--outline-variant);
  box-shadow: none;
}

.danger-button {
  background: var(--error-container);
  color: var(--error);
  box-shadow: none;
}
