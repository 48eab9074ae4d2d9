import { render, screen, userEvent } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

const WAIT_OPTIONS = { timeout: 240_000 };

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index');
const [appName, getRoot] = registerComponent.mock.lastCall;
const Root = getRoot();

describe('the phone entry point', () => {
  it('registers the name that both native projects start', () => {
    expect(appName).toBe('Twonook');
  });

  it('leads from the welcome screen to the e-mail form', async () => {
    await render(<Root />);

    const button = await screen.findByRole(
      'button',
      { name: 'Continue with e-mail' },
      WAIT_OPTIONS,
    );
    await userEvent.press(button);

    expect(
      await screen.findByRole('button', { name: 'Send code' }, WAIT_OPTIONS),
    ).toBeOnTheScreen();
  });
});
