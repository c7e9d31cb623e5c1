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

/* Noto Sans has no Hangul. A phone falls back to a font of the same weight, and a browser must be told to. */
@font-face {
  font-family: NotoSans-Bold;
  src:
    local('Noto Sans CJK KR Bold'), local('Apple SD Gothic Neo Bold'),
    local('Malgun Gothic Bold');
  unicode-range: U+AC00-D7A3;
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

.notification {
  position: fixed;
  z-index: 10000;
  top: 8px;
  left: 50%;
  translate: -50%;
  display: grid;
  width: min(300px, 100vw - 112px);
  padding: 10px 14px;
  border: 0;
  border-radius: 16px;
  background: #3b3d3c;
  box-shadow: 0 4px 16px #0008;
  color: #fff;
  font: 13px/1.4 NotoSans-Regular;
  text-align: left;
  overflow-wrap: anywhere;
  cursor: pointer;
}
