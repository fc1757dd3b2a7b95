/* The family names are the font files' PostScript names, which both phone platforms use. */
@font-face {
  font-family: 'PretendardStd-Regular';
  src: url('../src/app/assets/fonts/PretendardStd-Regular.otf');
  font-weight: 100 900;
}

@font-face {
  font-family: 'PretendardStd-SemiBold';
  src: url('../src/app/assets/fonts/PretendardStd-SemiBold.otf');
  font-weight: 100 900;
}

@font-face {
  font-family: 'PretendardStd-Bold';
  src: url('../src/app/assets/fonts/PretendardStd-Bold.otf');
  font-weight: 100 900;
}
