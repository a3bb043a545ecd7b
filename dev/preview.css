@font-face {
  font-family: Poppins-Regular;
  src: url('../assets/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: Poppins-Medium;
  src: url('../assets/fonts/Poppins-Medium.ttf');
}

@font-face {
  font-family: Poppins-SemiBold;
  src: url('../assets/fonts/Poppins-SemiBold.ttf');
}

@font-face {
  font-family: Poppins-Bold;
  src: url('../assets/fonts/Poppins-Bold.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

.phone {
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: clip;
}

#app {
  display: flex;
  flex: 1;
  min-height: 0;
}

/* The app draws its own focus border. */
#app input,
#app textarea {
  outline: none;
}

/* A phone's multiline input grows with its text. */
#app textarea {
  field-sizing: content;
}

#app * {
  scrollbar-width: none;
}

#panel {
  display: none;
}

.date-time-picker {
  padding: 12px;
  border: 1px solid #8291a6;
  border-radius: 8px;
  font: 18px Poppins-Regular;
}

@media (min-width: 760px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: #dce3ec;
  }

  .phone {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 36px;
    box-shadow:
      0 0 0 8px #0f172a,
      0 24px 48px #0f172a55;
  }

  .status-bar {
    height: 24px;
    background: #10375c;
  }

  #panel {
    display: block;
    width: 300px;
    max-height: calc(100% - 32px);
    overflow-y: auto;
    color: #10375c;
    font: 13px/1.5 Poppins-Regular;
  }

  #panel h2 {
    margin: 16px 0 8px;
    font: 16px Poppins-Bold;
  }

  #panel label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    margin-bottom: 8px;
  }

  #panel select {
    width: 190px;
    padding: 8px;
    border: 1px solid #8291a6;
    border-radius: 8px;
    background: #fff;
    font: inherit;
  }

  #panel article {
    margin-bottom: 8px;
    padding: 10px;
    border-radius: 10px;
    background: #fff;
    overflow-wrap: anywhere;
    white-space: pre-wrap;
  }

  #panel h3 {
    margin: 0;
    font: 13px Poppins-SemiBold;
  }
}
