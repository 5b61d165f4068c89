@font-face {
  font-family: Inter-Regular;
  src: url('../../../packages/design/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../../packages/design/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../../packages/design/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('../../../packages/design/fonts/Inter-ExtraBold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
}

html {
  color-scheme: dark light;
}

#app {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

#app * {
  scrollbar-width: none;
}

/* The body is the phone, so that dialogs, which attach to it, stay inside the frame. */
@media (min-width: 860px) {
  html {
    display: grid;
    place-items: center;
    background: #39434b;
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    transform: translateX(-200px);
  }

  body > div [aria-modal],
  #app {
    border-radius: 28px;
    overflow: hidden;
  }
}
