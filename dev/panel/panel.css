#page {
  display: flex;
  width: 100%;
  background: #111;
  color-scheme: dark;
}

#phone {
  display: flex;
  width: 390px;
  height: 100vh;
  contain: size layout;
  background: #222;
}

#panel {
  flex: 1;
  overflow-y: auto;
  max-width: 520px;
  padding: 8px 24px;
  color: #eee;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

#panel fieldset {
  min-width: 0;
  margin: 12px 0;
  border: 1px solid #555;
  border-radius: 8px;
}

#panel label {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  margin: 6px 0;
}

#panel select,
#panel input {
  min-width: 0;
}

#panel button {
  margin: 3px;
  padding: 6px 10px;
}

#panel pre {
  white-space: pre-wrap;
}

#panel-toggle {
  display: none;
}

/* In a phone-sized window the app fills it, and a tab at the top opens the panel over it. */
@media (max-width: 700px) {
  #phone {
    width: 100%;
  }

  #panel-toggle {
    display: block;
    position: fixed;
    top: 0;
    left: 45%;
    font-size: 11px;
  }

  #panel {
    display: none;
    position: fixed;
    inset: 24px 0 0;
    background: #111;
  }

  #panel-toggle[aria-expanded='true'] + #panel {
    display: block;
  }
}
