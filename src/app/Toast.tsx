import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAnnouncement } from '@components/useAnnouncement';

export default function Toast({
  text,
  onDismiss,
}: {
  text: string;
  onDismiss(): void;
}): ReactElement {
  useAnnouncement(text);
  return (
    <Snackbar visible onDismiss={onDismiss} wrapperStyle={styles.passThrough}>
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'none' },
});
