import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@theme/metrics';
import { usePalette } from '@theme/theme';

interface CardProps {
  /** `current` marks what is on now; `vacant` stands where a show would. */
  look?: 'plain' | 'current' | 'vacant';
  children: ReactNode;
}

export default function Card({
  look = 'plain',
  children,
}: CardProps): ReactElement {
  const { card, tint, accent, border } = usePalette();
  const colors = {
    plain: { backgroundColor: card, borderColor: card },
    current: { backgroundColor: tint, borderColor: accent },
    vacant: { borderColor: border },
  };
  return (
    <View
      style={[styles.card, look === 'vacant' && styles.vacant, colors[look]]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS,
    borderWidth: 2,
    padding: SPACE.md,
    gap: SPACE.xs,
  },
  vacant: { borderWidth: 1, borderStyle: 'dashed' },
});
