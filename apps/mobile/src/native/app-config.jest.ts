import { readAppConfig } from './app-config';
import NativeBuildConfig from './specs/NativeBuildConfig';

function overrideBuildValues(overrides) {
  const values = { ...NativeBuildConfig.getValues(), ...overrides };
  NativeBuildConfig.getValues.mockReturnValueOnce(values);
}

describe('readAppConfig', () => {
  it('removes the trailing slash of the server address', () => {
    overrideBuildValues({ apiUrl: 'https://api.example.com/' });

    expect(readAppConfig().apiUrl).toBe('https://api.example.com');
  });

  it.each(['', 'http://api.example.com', 'https:', 'api.example.com'])(
    'refuses the server address "%s"',
    (apiUrl) => {
      overrideBuildValues({ apiUrl });

      expect(readAppConfig).toThrow('apiUrl');
    },
  );

  it('names every invalid field', () => {
    overrideBuildValues({ termsUrl: '', privacyUrl: '' });

    expect(readAppConfig).toThrow('termsUrl, privacyUrl');
  });
});
