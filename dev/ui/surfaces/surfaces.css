/* Android's own screens are light and blue, so that nobody mistakes them for the app's. */
.system-theme {
  --control: #e0e6f5;
  --controlBorder: #747a88;
  --track: #d5d9e3;
  --text: #171a21;
  --secondaryText: #3f4450;
  --accent: #1c4796;
  --onAccent: #fff;

  background: #f6f7fc;
  color: var(--text);
  color-scheme: light;
  overflow-wrap: anywhere;

  h2 {
    font-size: 20px;
  }

  h3 {
    color: var(--accent);
    font-size: 15px;
  }

  .button {
    min-height: 52px;
    border-color: transparent;
  }
}

.system-screen {
  display: flex;
  flex-direction: column;
  height: 100%;
}

.app-bar {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 6px 8px;
}

.system-content {
  flex: 1;
  padding: 4px 20px 20px;
  overflow-y: auto;
}

.centered {
  align-items: center;
  margin: auto;
  text-align: center;
}

.list-item {
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 12px 16px;
  border-radius: 18px;
  background: var(--control);
  text-align: left;

  strong {
    display: block;
  }
}

.scrim {
  display: flex;
  flex-direction: column;
  height: 100%;
  background: var(--scrim);

  > section {
    max-height: 92%;
    overflow-y: auto;
  }
}

.system-dialog {
  width: min(320px, 100% - 32px);
  margin: auto;
  padding: 24px;
  border-radius: 28px;
  text-align: center;

  > .glyph {
    color: var(--accent);
    font-size: 32px;
  }
}

.shade {
  padding: 16px 16px 0;
  border-radius: 0 0 28px 28px;
}

.share-sheet {
  margin-top: auto;
  padding: 24px 20px 20px;
  border-radius: 28px 28px 0 0;
}

.shared-text {
  padding: 12px;
  overflow-y: auto;
  border-radius: 14px;
  background: #fff;
  white-space: pre-wrap;
  user-select: text;
}

.wallpaper {
  --control: #0f2038;

  height: 100%;
  padding: 20px 16px;
  overflow-y: auto;
  background: linear-gradient(165deg, #17335c, #14505e);
  overflow-wrap: anywhere;

  > .button {
    min-height: 60px;
    border-radius: 30px;
    font-size: 18px;
  }
}

.clock-widget {
  margin-bottom: 12px;
  text-align: center;

  span {
    display: block;
    font-size: 56px;
    line-height: 1.1;
  }
}

.app-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(72px, 1fr));
  gap: 14px 4px;
}

.app-icon {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 4px;
  font-size: 13px;

  img {
    width: 4em;
    height: 4em;
  }

  &:active {
    scale: 0.96;
  }
}

.recents {
  justify-content: center;
  text-align: center;

  .app-icon {
    margin: 0 40px;
    padding: 48px 0;
    border-radius: 28px;
    background: var(--control);
    font-size: 20px;
  }
}

.call-screen {
  .avatar {
    font-size: 56px;
  }

  h2 {
    font-size: 32px;
  }
}

.dialled-number {
  font-size: 32px;
}

.dial-pad {
  --accent: #0c622f;

  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
  font-size: 22px;

  .primary {
    grid-column: 1 / -1;
    min-height: 64px;
  }
}

.picture-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(88px, 1fr));
  gap: 8px;
  margin-bottom: auto;

  img {
    display: block;
    width: 100%;
    aspect-ratio: 1;
    border-radius: 14px;
    background: var(--control);
    object-fit: contain;
  }
}

.screen-off {
  align-items: center;
  justify-content: center;
  height: 100%;
  background: var(--page);
  color: var(--secondaryText);

  .glyph {
    font-size: 40px;
  }
}

.medical-id {
  height: 100%;
  padding: 16px;
  background: var(--page);
  font-size: 22px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;

  > div {
    overflow-y: auto;
  }

  h2 {
    color: var(--accent);
  }

  h3 {
    color: var(--secondaryText);
    font-size: 18px;
    font-weight: 400;
  }

  p {
    font-weight: 700;
  }

  .button {
    min-height: 64px;
  }
}
