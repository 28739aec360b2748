@font-face {
  font-family: "Inter-Light";
  src: url("../android/app/src/main/assets/fonts/Inter-Light.ttf");
}

@font-face {
  font-family: "Inter-Regular";
  src: url("../android/app/src/main/assets/fonts/Inter-Regular.ttf");
}

@font-face {
  font-family: "Inter-Medium";
  src: url("../android/app/src/main/assets/fonts/Inter-Medium.ttf");
}

@font-face {
  font-family: "Inter-SemiBold";
  src: url("../android/app/src/main/assets/fonts/Inter-SemiBold.ttf");
}

@font-face {
  font-family: "Inter-Bold";
  src: url("../android/app/src/main/assets/fonts/Inter-Bold.ttf");
}
