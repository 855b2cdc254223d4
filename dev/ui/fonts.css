@font-face {
  font-family: AtkinsonHyperlegibleNext;
  font-weight: 400;
  src: url('../../android/app/src/main/assets/fonts/AtkinsonHyperlegibleNext.ttf');
}

@font-face {
  font-family: AtkinsonHyperlegibleNext;
  font-weight: 700;
  src: url('../../android/app/src/main/assets/fonts/AtkinsonHyperlegibleNext_bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
