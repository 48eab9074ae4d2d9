.system-call {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  padding: calc(var(--top-inset) + 64px) 44px calc(var(--bottom-inset) + 48px);
  background: linear-gradient(170deg, #14182b, #33283f);
  color: #fff;
  font:
    17px BricolageGrotesque-Regular,
    system-ui;
  text-align: center;

  p {
    margin: 0;
  }

  h1 {
    flex: 1;
    margin: 8px 0;
    font:
      40px BricolageGrotesque-SemiBold,
      system-ui;
    overflow-wrap: anywhere;
  }
}

.system-call-actions {
  display: flex;
  justify-content: space-between;

  button {
    display: grid;
    gap: 10px;
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  svg {
    padding: 22px;
    border-radius: 50%;
    background: #fff3;
  }

  .end svg {
    background: #e5372c;
  }

  .accept svg {
    background: #23a047;
  }

  [aria-pressed='true'] svg {
    background: #fff;
    color: #000;
  }
}
