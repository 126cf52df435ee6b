@font-face {
  font-family: Barlow;
  font-weight: 400;
  font-display: swap;
  src: url('/fonts/regular.ttf');
}
@font-face {
  font-family: Barlow;
  font-weight: 600 700;
  font-display: swap;
  src: url('/fonts/semibold.ttf');
}
@font-face {
  font-family: 'Barlow Condensed';
  font-weight: 700;
  font-display: swap;
  src: url('/fonts/condensed-bold.ttf');
}
