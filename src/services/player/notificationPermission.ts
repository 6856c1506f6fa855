/** iOS and browsers show media controls without a permission; see the Android twin. */
export function askForNotifications(): void {}
