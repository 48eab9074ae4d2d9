:root {
  --top-inset: 50px;
  --bottom-inset: 28px;
}

/* A short phone has a home button and a thin status bar. */
@media (height < 600px) {
  :root {
    --top-inset: 22px;
    --bottom-inset: 0px;
  }

  .home-bar {
    display: none;
  }
}

/* A desktop browser resolves env(safe-area-inset-*) to 0, and offers no way to set it. */
[style*='safe-area-inset'] {
  padding-block: var(--top-inset) var(--bottom-inset) !important;
}

* {
  scrollbar-width: none;
}

/*
 * A phone keeps a covered screen laid out. The web navigator gives it display: none, under which a
 * list measures its rows as empty and loses its scroll position.
 */
.app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* A multiline field grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

body {
  margin: 0;
  overflow: hidden;
  background: #07211f;
}

.app,
.lock-screen,
.system-bars {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: clip;
}

.system-bars {
  /* Unlike `fixed`, this makes no stacking context, so each bar blends with the app by itself. */
  position: absolute;
  justify-content: space-between;
  color: #fff;
  pointer-events: none;
}

.system-bars > * {
  z-index: 100;
  /* react-native-web ignores StatusBar, so the bars invert whatever is under them. */
  mix-blend-mode: difference;
}

.lock-screen ~ .system-bars > *,
body:has([data-testid='call-bar']) .status-bar {
  mix-blend-mode: normal;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--top-inset);
  padding-inline: calc(var(--top-inset) * 0.6);
  font:
    15px BricolageGrotesque-SemiBold,
    system-ui;
  text-size-adjust: 100%;

  time {
    flex: 1;
  }
}

.home-bar {
  align-self: center;
  width: 134px;
  height: 5px;
  margin-bottom: 8px;
  border-radius: 3px;
  background: currentColor;
}

.lock-screen {
  align-items: center;
  padding: calc(var(--top-inset) + 40px) 12px calc(var(--bottom-inset) + 24px);
  background: linear-gradient(170deg, #1b2447, #4b3a63 55%, #8a4f5a);
  color: #fff;
  font:
    19px BricolageGrotesque-Medium,
    system-ui;

  > p {
    margin: 0;
  }

  > time {
    font:
      88px / 1.1 BricolageGrotesque-SemiBold,
      system-ui;
    text-size-adjust: 100%;
  }

  > button {
    display: flex;
    align-items: center;
    gap: 8px;
    min-height: 48px;
    padding-inline: 24px;
    border: 0;
    border-radius: 24px;
    background: #0006;
    color: inherit;
    font: 16px BricolageGrotesque-Medium;
    cursor: pointer;
  }
}

.lock-screen-notifications {
  flex: 1;
  align-self: stretch;
  margin-top: 32px;
}
