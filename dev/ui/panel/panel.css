.panel {
  display: grid;
  flex: 1;
  grid-template-columns: repeat(auto-fit, minmax(min(380px, 100%), 1fr));
  align-items: start;
  gap: 12px;
  min-width: 0;
  max-width: 1040px;
  scrollbar-color: var(--track) transparent;

  .button-row > .button {
    flex: 1 0 auto;
    padding: 0 8px;
  }
}

.panel-header {
  display: flex;
  flex-wrap: wrap;
  grid-column: 1 / -1;
  align-items: center;
  gap: 12px;
}

.panel-title {
  flex: 1 1 220px;

  h1 {
    font-size: 26px;
    line-height: 1.15;
  }
}

.pin-hint {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 0 4px;
  color: var(--warningText);
}

.card {
  padding: 16px;
  border: 1px solid var(--panelBorder);
  border-radius: 20px;
  background: var(--panel);
  color: var(--text);

  h2 {
    font-size: 18px;
  }

  &[popover] {
    width: min(360px, 100% - 32px);
    border-color: var(--controlBorder);
  }

  &::backdrop {
    background: var(--scrim);
  }
}

.people-list {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;

  button {
    position: relative;
    display: flex;
    align-items: center;
    gap: 8px;
    padding: 4px 14px 4px 4px;
    border: 1px solid var(--controlBorder);
    border-radius: 24px;
    background: var(--control);
    font-weight: 700;
    overflow-wrap: anywhere;

    &[aria-pressed='true'] {
      border-color: var(--accent);
      box-shadow: inset 0 0 0 2px var(--accent);
    }
  }

  .avatar {
    font-size: 13px;
  }
}

.badge {
  position: absolute;
  top: -8px;
  right: -4px;
  min-width: 22px;
  padding: 2px 6px;
  border-radius: 11px;
  background: var(--accent);
  color: var(--onAccent);
  font-size: 13px;
}

.call-banner {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 6px 6px 6px 14px;
  border: 2px solid var(--accent);
  border-radius: 20px;
  color: var(--accent);
}

.message-thread {
  display: flex;
  /* Keeps the newest message in view. */
  flex-direction: column-reverse;
  height: 260px;
  padding: 12px;
  overflow-y: auto;
  border: 1px solid var(--panelBorder);
  border-radius: 14px;
  background: var(--page);
}

.empty-state {
  max-width: 260px;
  margin: auto;
  color: var(--secondaryText);
  text-align: center;
}

.message {
  align-self: flex-start;
  max-width: 92%;
  padding: 8px 12px;
  border-radius: 16px 16px 16px 4px;
  background: var(--panelBorder);
  overflow-wrap: anywhere;
  white-space: pre-wrap;

  a {
    color: var(--accentText);
  }

  &.own {
    align-self: flex-end;
    border-radius: 16px 16px 4px;
    background: color-mix(in srgb, var(--accent) 22%, var(--page));
  }

  &.lost {
    border: 1px dashed var(--errorText);
    background: none;

    .secondary-text {
      color: var(--errorText);
    }
  }
}

.row-list {
  max-height: 228px;
  overflow-y: auto;

  li {
    display: flex;
    align-items: center;
    gap: 10px;
    min-height: 36px;
  }

  li + li {
    border-top: 1px solid var(--panelBorder);
  }

  .expanded {
    overflow-wrap: anywhere;
  }

  :is([data-outcome='failed'], [data-outcome='unconfirmed'], [data-outcome='dropped']) {
    color: var(--errorText);
  }
}

.readings {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 8px 12px;

  dd {
    font-variant-numeric: tabular-nums;
    font-weight: 700;
  }
}

.segmented-control {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 1px;
  overflow: hidden;
  border: 1px solid var(--controlBorder);
  border-radius: 14px;
  background: var(--track);

  button {
    min-height: 44px;
    background: var(--control);
    font-weight: 700;
    outline-offset: -4px;

    &[aria-pressed='true'] {
      background: var(--accent);
      color: var(--onAccent);
    }
  }
}

@media (max-width: 800px) {
  .panel {
    width: calc(100% - 16px);
  }
}

@media (max-width: 400px) {
  .panel {
    font-size: 14px;

    .button-row {
      gap: 6px;
    }
  }

  .card {
    padding: 12px;
  }
}
