:root {
  color-scheme: light dark;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}
main {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: clip;
}
/* A native multiline input grows with its text. */
main textarea {
  field-sizing: content;
}
aside {
  display: none;
}

@media (min-width: 900px) {
  #root {
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: light-dark(#dfe4e7, #07090a);
  }
  main {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 40px);
    border: 8px solid light-dark(#1b2124, #39434a);
    border-radius: 32px;
  }
  aside {
    display: block;
    width: 340px;
    max-height: calc(100% - 24px);
    overflow-y: auto;
  }
}

aside h1 {
  margin: 0;
  font-size: 18px;
}
aside p {
  margin: 4px 0;
  overflow-wrap: anywhere;
}
aside fieldset {
  min-width: 0;
  margin: 8px 0;
  border: 1px solid light-dark(#aeb8be, #39434a);
  border-radius: 10px;
}
aside legend {
  font-weight: 600;
}
aside label {
  display: flex;
  justify-content: space-between;
  gap: 8px;
  margin: 4px 0;
}
aside label > * {
  max-width: 200px;
}
aside button {
  margin: 2px 4px 2px 0;
}
