import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAnnouncement } from '@components/useAnnouncement';
import { toastDismissed } from '@store/session';
import { useAppDispatch, useAppSelector } from '@store/store';

export default function Toast(): ReactElement | null {
  const dispatch = useAppDispatch();
  // Its timer would otherwise run, and the message pass unseen, in the background.
  const text = useAppSelector(({ session }) =>
    session.foreground ? session.toast : null,
  );
  useAnnouncement(text);

  return text === null ? null : (
    <Snackbar
      key={text}
      visible
      onDismiss={() => dispatch(toastDismissed())}
      wrapperStyle={styles.passThrough}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'none' },
});
