@font-face {
  font-family: Roboto-Regular;
  src: url(../../src/assets/fonts/Roboto-Regular.ttf);
}
@font-face {
  font-family: Roboto-Medium;
  src: url(../../src/assets/fonts/Roboto-Medium.ttf);
}
@font-face {
  font-family: Roboto-Bold;
  src: url(../../src/assets/fonts/Roboto-Bold.ttf);
}
@font-face {
  font-family: RobotoSerif-Regular;
  src: url(../../src/assets/fonts/RobotoSerif-Regular.ttf);
}
@font-face {
  font-family: RobotoSerif-Medium;
  src: url(../../src/assets/fonts/RobotoSerif-Medium.ttf);
}
