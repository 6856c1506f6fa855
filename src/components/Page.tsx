import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '@theme/metrics';

/** The margins of a scrolling screen, clear of the home bar and of a notch at the side. */
export function usePageStyle(): ViewStyle {
  const { bottom, left, right } = useSafeAreaInsets();
  return {
    ...COLUMN,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.lg + bottom,
    paddingLeft: SPACE.lg + left,
    paddingRight: SPACE.lg + right,
  };
}

export default function Page({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    // Focusable, so that a keyboard can scroll a page that holds only text.
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[usePageStyle(), styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.xl },
});
