/* Zero specificity, so that the app's own elements keep their styles. */
:where(button, input, select) {
  color: inherit;
  font: inherit;
}

:where(button) {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

.glyph {
  font: 1.3em/1 MaterialDesignIcons;
}

.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 44px;
  min-height: 44px;
  padding: 0 14px;
  border: 1px solid var(--controlBorder);
  border-radius: 14px;
  background: var(--control);
  color: var(--text);
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
  transition: scale 80ms;

  &:hover:not(:disabled) {
    border-color: var(--text);
  }

  &:active:not(:disabled) {
    scale: 0.96;
  }

  &:disabled {
    opacity: 0.4;
    cursor: default;
  }

  &.primary {
    border-color: var(--accent);
    background: var(--accent);
    color: var(--onAccent);
  }

  &.danger {
    border-color: var(--sosBorder);
    background: var(--sos);
    color: var(--onSos);
  }

  &.icon {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
  }

  &.upload {
    position: relative;

    &:has(:focus-visible) {
      outline: 2px solid var(--text);
    }

    input {
      position: absolute;
      inset: 0;
      width: 100%;
      opacity: 0;
      cursor: pointer;
    }
  }
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  color: var(--secondaryText);
  font-size: 14px;
  text-align: left;

  input:not([type='range']),
  select {
    width: 100%;
    height: 44px;
    padding: 0 12px;
    border: 1px solid var(--controlBorder);
    border-radius: 12px;
    background: var(--control);
    color: var(--text);
    font-size: 16px;
  }

  input[type='range'] {
    height: 28px;
    margin: 0;
    accent-color: var(--accent);
  }
}

.switch-row {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 32px;
  cursor: pointer;

  &:has(:disabled) {
    opacity: 0.5;
    cursor: default;
  }

  input {
    flex: none;
    width: 48px;
    height: 28px;
    margin: 0;
    padding: 3px;
    border: 1px solid var(--controlBorder);
    border-radius: 14px;
    background: var(--track);
    appearance: none;
    cursor: inherit;

    &::before {
      content: '';
      display: block;
      width: 20px;
      height: 20px;
      border-radius: 50%;
      background: var(--secondaryText);
      transition: translate 120ms;
    }

    &:checked {
      border-color: var(--accent);
      background: var(--accent);

      &::before {
        background: var(--onAccent);
        translate: 20px;
      }
    }
  }
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.75em;
  height: 2.75em;
  overflow: hidden;
  border-radius: 50%;
  background: var(--track);

  img {
    width: 100%;
    height: 100%;
  }
}

@media (prefers-reduced-motion: reduce) {
  .button,
  .switch-row input::before {
    transition: none;
  }
}
