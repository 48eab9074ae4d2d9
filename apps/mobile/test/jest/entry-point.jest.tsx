import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

describe('the phone entry point', () => {
  it('renders the welcome screen on a fresh installation', async () => {
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    jest.requireActual('../../index');
    const [appName, getRoot] = registerComponent.mock.lastCall;
    const Root = getRoot();

    await render(<Root />);

    expect(appName).toBe('Twonook');
    expect(
      await screen.findByRole('button', { name: 'Continue with e-mail' }, { timeout: 30_000 }),
    ).toBeOnTheScreen();
  });
});
