import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorTheme } from '@customTypes/preferences';
import { SPACE } from '@theme/metrics';
import { PALETTES } from '@theme/palettes';
import { useAppTheme } from '@theme/theme';

const SHOWN = ['background', 'tint', 'playing', 'accent'] as const;

export default function PalettePreview({
  colorTheme,
}: {
  colorTheme: ColorTheme;
}): ReactElement {
  const palette = PALETTES[colorTheme][useAppTheme().scheme];
  return (
    <View style={[styles.strip, { borderColor: palette.background }]}>
      {SHOWN.map(role => (
        <View
          key={role}
          style={[styles.swatch, { backgroundColor: palette[role] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    height: 32,
    borderWidth: 2,
    borderRadius: SPACE.sm,
    overflow: 'hidden',
  },
  swatch: { flex: 1 },
});
