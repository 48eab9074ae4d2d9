* {
  box-sizing: border-box;
  margin: 0;
}

main {
  --accent: #ff9273;
  --surface: light-dark(#fbf5ec, #0f302d);
  --text-secondary: light-dark(#4c5853, #a3b5ad);

  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 32px;
  min-height: 100vh;
  padding: 20px 24px 8px;
  background: light-dark(#e7ddce, #07211f);
  color: light-dark(#10211f, #f7eee2);
  font:
    15px / 21px BricolageGrotesque-Regular,
    system-ui;
}

h1 {
  font: 36px / 38px BricolageGrotesque-Bold;
  letter-spacing: -0.03em;

  &::after {
    content: '.';
    color: light-dark(#e8603c, var(--accent));
  }
}

h2 {
  color: var(--text-secondary);
  font: 11px BricolageGrotesque-SemiBold;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

p {
  color: var(--text-secondary);

  &[role='alert'] {
    margin-top: 8px;
    color: light-dark(#b3202c, #ff9da0);
  }
}

button {
  width: 100%;
  height: 52px;
  padding-inline: 14px;
  border: 0;
  border-radius: 6px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  cursor: pointer;

  &:active,
  &:disabled {
    opacity: 0.6;
  }
}

.primary-button {
  background: var(--accent);
  color: #10211f;
  font: 16px BricolageGrotesque-SemiBold;
}

.sidebar {
  display: flex;
  flex-direction: column;
  gap: 20px;
  width: 300px;
  margin-right: 16px;

  header {
    display: flex;
    align-items: center;
    gap: 12px;
    font: 18px BricolageGrotesque-SemiBold;
  }

  img {
    width: 44px;
  }
}

.inbox {
  display: flex;
  flex-direction: column;
  gap: 8px;
  height: 196px;
  margin-top: 12px;

  button {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
  }

  span {
    overflow: hidden;
    color: var(--text-secondary);
    font-size: 13px;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  code {
    font: 18px BricolageGrotesque-SemiBold;
    font-variant-numeric: tabular-nums;
  }
}

.phones {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: inherit;
}

.phone {
  iframe {
    display: block;
    box-sizing: content-box;
    width: 390px;
    height: clamp(600px, 100vh - 96px, 844px);
    border: 8px solid light-dark(#10211f, #2c4542);
    border-radius: 48px;
    background: #07211f;
    filter: drop-shadow(0 6px 8px #0003);
  }

  footer {
    display: flex;
    align-items: center;
    gap: 14px;
    height: 52px;
    padding-inline: 20px;
    font-size: 14px;
  }

  h2 {
    flex: 1;
  }
}

.switch {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  cursor: pointer;

  input {
    width: 36px;
    height: 22px;
    padding: 3px;
    border-radius: 11px;
    appearance: none;
    background: light-dark(#7b857f, #4d6863);
    cursor: inherit;

    &::before {
      content: '';
      display: block;
      width: 16px;
      height: 16px;
      border-radius: 50%;
      background: #fff;
      transition: translate 150ms;
    }

    &:checked {
      background: #e8603c;
    }

    &:checked::before {
      translate: 14px;
    }
  }
}

/* Keeps both phones beside the sidebar in a small laptop window. */
@media (width < 1260px) {
  main {
    gap: 16px;
    padding-inline: 12px;
  }

  .sidebar {
    width: 240px;
    margin-right: 0;
  }

  .phone iframe {
    width: 340px;
  }

  .phone footer {
    gap: 8px;
    padding-inline: 0;
  }
}
