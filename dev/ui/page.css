body {
  margin: 0;
  background: #000;
}

.app-window {
  display: flex;
  flex-direction: column;
  height: 100dvh;
  overflow: hidden;
}
