/* Phones resolve a font by its file name, so each weight is a family of its own. */
@font-face {
  font-family: BricolageGrotesque-Regular;
  font-weight: 100 900;
  src: url('../../assets/fonts/BricolageGrotesque-Regular.ttf');
}

@font-face {
  font-family: BricolageGrotesque-Medium;
  font-weight: 100 900;
  src: url('../../assets/fonts/BricolageGrotesque-Medium.ttf');
}

@font-face {
  font-family: BricolageGrotesque-SemiBold;
  font-weight: 100 900;
  src: url('../../assets/fonts/BricolageGrotesque-SemiBold.ttf');
}

@font-face {
  font-family: BricolageGrotesque-Bold;
  font-weight: 100 900;
  src: url('../../assets/fonts/BricolageGrotesque-Bold.ttf');
}
