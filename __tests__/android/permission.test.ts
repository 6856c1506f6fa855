import { PermissionsAndroid, Platform } from 'react-native';
import { launch } from '../support/phone/launch';

test.each([
  [32, []],
  [33, [['android.permission.POST_NOTIFICATIONS']]],
])(
  'on API level %i, sound does not wait for the notification permission',
  async (level, requests) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);
    const app = await launch();
    expect(PermissionsAndroid.request).not.toHaveBeenCalled();
    for (const name of ['Play', 'Stop', 'Play']) {
      await app.tap(name);
    }
    expect(app.heard()).not.toBeNull();
    expect(PermissionsAndroid.request.mock.calls).toEqual(requests);
  },
);
