import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '@theme/metrics';

/** The row of title and buttons beneath the status bar. */
export default function TopBar({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        {
          paddingTop: SPACE.sm + top,
          paddingLeft: SPACE.xs + left,
          paddingRight: SPACE.xs + right,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...COLUMN, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
