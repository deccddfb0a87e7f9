html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Phones draw no focus ring around a text field, and no permanent scroll bars. */
input:focus,
textarea:focus {
  outline: none;
}

* {
  scrollbar-width: none;
}

.camera-cutout,
.home-indicator {
  position: fixed;
  left: 50%;
  z-index: 10000;
  translate: -50%;
  border-radius: 99px;
  pointer-events: none;
}

.camera-cutout {
  top: 10px;
  width: 104px;
  height: 28px;
  background: #000;
}

.home-indicator {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #88888890;
}

.workbench {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 24px 48px;
  align-items: center;
  justify-content: center;
  padding: 16px;
  overflow: auto;
  background: #dedcd5;
}

.phone {
  width: 390px;
  height: min(844px, 100vh - 52px);
  border: 10px solid #1a1a2e;
  border-radius: 54px;
  background: #fffdf7;
}

.dev-panel {
  width: 290px;
  color: #1a1a2e;
  font:
    14px/20px Metropolis-Medium,
    sans-serif;

  h1 {
    font:
      24px Metropolis-Bold,
      sans-serif;
  }

  h2 {
    margin: 0 0 8px;
    color: #5f5f70;
    font: inherit;
  }

  section {
    margin-bottom: 12px;
    padding: 16px;
    border-radius: 16px;
    background: #fff;
  }

  p {
    margin: 4px 0 0;
  }

  output {
    font:
      22px Metropolis-Bold,
      sans-serif;
    user-select: all;
  }

  button {
    width: 100%;
    padding: 12px;
    border: 0;
    border-radius: 12px;
    background: #ffd700;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }
}

/* Stands in for the operating system's own dialogs. */
.system-dialog {
  box-sizing: border-box;
  width: min(358px, 100vw - 24px);
  max-width: none;
  max-height: calc(100vh - 110px);
  padding: 16px;
  border: 0;
  border-radius: 20px;
  color-scheme: light dark;
  font:
    15px system-ui,
    sans-serif;

  &::backdrop {
    background: #00000080;
  }

  h2 {
    margin: 0 0 12px;
    font-size: 17px;
    text-align: center;
  }

  button,
  label {
    display: block;
    box-sizing: border-box;
    width: 100%;
    margin-top: 8px;
    padding: 13px;
    border: 2px solid transparent;
    border-radius: 12px;
    background: #8888882a;
    font: inherit;
    text-align: center;
    cursor: pointer;
  }

  .samples {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    gap: 8px;

    button {
      margin: 0;
      padding: 6px;
      font-size: 12px;
    }

    [aria-pressed='true'] {
      border-color: #0a72e8;
    }

    img {
      display: block;
      width: 100%;
      margin-bottom: 4px;
      border-radius: 6px;
    }
  }
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* On a phone, a Text inside a Text is only a styled range. react-native-web positions each one,
   which gives every word of a page a paint layer of its own. */
div[dir] span[class] {
  position: static;
}
