@font-face {
  font-family: NotoSans-Regular;
  src: url(../../assets/fonts/NotoSans-Regular.ttf);
}
@font-face {
  font-family: NotoSans-Medium;
  src: url(../../assets/fonts/NotoSans-Medium.ttf);
}
@font-face {
  font-family: NotoSans-Bold;
  src: url(../../assets/fonts/NotoSans-Bold.ttf);
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #3b3d3c;
  word-break: keep-all;
}

/* A phone-width column, however wide the window is. */
#root {
  display: flex;
  height: 100%;
  max-width: 430px;
  margin: auto;
  overflow: hidden;
}

* {
  scrollbar-width: none;
}
