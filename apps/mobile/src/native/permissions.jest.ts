import { Platform } from 'react-native';
import { check, request, requestNotifications } from 'react-native-permissions';
import { createPermissions } from './permissions';

function mockAndroid(apiLevel) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

describe('permissions', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['denied', 'requestable'],
    ['limited', 'granted'],
    ['unavailable', 'blocked'],
  ])('reports the system status %s as %s', async (systemStatus, expectedStatus) => {
    check.mockResolvedValueOnce(systemStatus);

    expect(await createPermissions().getStatus('camera')).toBe(expectedStatus);
  });

  it('shows one prompt for concurrent requests', async () => {
    request.mockResolvedValue('granted');
    const { requestPermission } = createPermissions();

    await Promise.all([requestPermission('microphone'), requestPermission('microphone')]);

    expect(request).toHaveBeenCalledTimes(1);
  });

  it('prompts again after an earlier request has settled', async () => {
    request.mockResolvedValueOnce('denied').mockResolvedValueOnce('granted');
    const { requestPermission } = createPermissions();

    await requestPermission('microphone');

    expect(await requestPermission('microphone')).toBe('granted');
  });

  it('requests notifications through their own API', async () => {
    requestNotifications.mockResolvedValueOnce({ status: 'blocked' });

    expect(await createPermissions().requestPermission('notifications')).toBe('blocked');
  });

  it.each([
    [28, 'requestable'],
    [29, 'granted'],
  ])('on Android API level %i, saving a photo starts as %s', async (apiLevel, expectedStatus) => {
    mockAndroid(apiLevel);
    check.mockResolvedValue('denied');

    expect(await createPermissions().getStatus('photoLibraryAdd')).toBe(expectedStatus);
  });
});
