/* main.tsx defines the colour variables from the app's dark palette. */

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    16px/1.35 AtkinsonHyperlegibleNext,
    sans-serif;
}

h1,
h2,
h3,
p,
ul,
ol,
dl,
dd {
  margin: 0;
  padding: 0;
  list-style: none;
}

.bare-page {
  display: flex;
  flex-direction: column;
  height: 100dvh;
}

.simulator-page {
  display: flex;
  align-items: flex-start;
  justify-content: center;
  gap: 24px;
  padding: 16px 24px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.field-row {
  display: flex;
  align-items: flex-end;
  gap: 8px;
}

.field-row > .field,
.expanded {
  flex: 1;
  min-width: 0;
}

.secondary-text {
  color: var(--secondaryText);
  font-size: 14px;
}

@media (max-width: 800px) {
  .simulator-page {
    flex-direction: column;
    align-items: center;
    padding: 16px 0;
  }
}

@media (max-width: 400px) {
  .simulator-page {
    padding-top: 0;
  }
}

[role='heading']:focus {
  outline: none;
}
