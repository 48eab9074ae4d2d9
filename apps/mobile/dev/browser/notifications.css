.notification {
  display: grid;
  grid-template-columns: auto 1fr;
  column-gap: 12px;
  width: 100%;
  margin-bottom: 8px;
  padding: 14px;
  border: 0;
  border-radius: 20px;
  background: #0006;
  color: inherit;
  font:
    15px / 20px BricolageGrotesque-Regular,
    system-ui;
  text-align: start;
  cursor: pointer;

  img {
    grid-row: span 2;
    width: 40px;
    height: 40px;
  }

  strong {
    font-family: BricolageGrotesque-SemiBold, system-ui;
    font-weight: normal;
  }
}
