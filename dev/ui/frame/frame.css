.phone-frame {
  position: sticky;
  top: 16px;
  display: flex;
  flex: none;
  flex-direction: column;
  box-sizing: content-box;
  width: 360px;
  height: clamp(640px, 100dvh - 48px, 800px);
  overflow: clip;
  border: 8px solid var(--control);
  border-radius: 36px;
  outline: 1px solid var(--controlBorder);
  background: var(--page);

  &[data-bar-background='light'] > :is(.status-bar, .navigation-bar) {
    background: #fff;
    color: #000;
  }
}

.phone-display {
  position: relative;
  flex: 1;
  overflow: clip;
  user-select: none;

  * {
    scrollbar-width: none;
  }
}

.display-layer {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  /* Also keeps the app's fixed-position elements inside the display. */
  contain: strict;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 4px;
  height: 24px;
  padding: 2px 20px 0;
  font-size: 13px;
}

.navigation-bar {
  display: flex;
  padding: 0 40px;
  color: var(--secondaryText);
  font-size: 14px;

  .button {
    flex: 1;
    height: 48px;
  }

  .button:first-child .glyph {
    rotate: -90deg;
  }
}

.keyboard {
  position: absolute;
  inset: auto 0 0;
  display: grid;
  grid-auto-rows: 1fr;
  gap: 8px;
  padding: 10px 4px;
  background: #202227;

  div {
    display: flex;
    justify-content: center;
    gap: 1%;
  }

  span {
    display: grid;
    place-items: center;
    width: 9%;
    border-radius: 6px;
    background: #3a3d45;
    font-size: 18px;

    &::before {
      content: attr(data-character);
    }

    &:only-child {
      width: 55%;
    }
  }
}

@media (max-width: 800px), (max-height: 688px) {
  .phone-frame {
    position: static;
  }
}

@media (max-width: 400px) {
  .phone-frame {
    width: 100%;
    border-width: 0;
    border-radius: 0;
  }
}
