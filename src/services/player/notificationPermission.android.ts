import { PermissionsAndroid, Platform } from 'react-native';

const ANDROID_13 = 33;

/** Asks where the system requires it. Nothing waits for the answer, and sound plays either way. */
export function askForNotifications(): void {
  if (Number(Platform.Version) >= ANDROID_13) {
    // It rejects when no Activity is there to ask, which is as good as a refusal.
    PermissionsAndroid.request(
      PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS,
    ).catch(() => {});
  }
}
