import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPE } from '@theme/metrics';
import { usePalette } from '@theme/theme';

export type Ink = 'text' | 'muted' | 'accent' | 'onAccent';

interface LabelProps extends TextProps {
  kind?: keyof typeof TYPE;
  ink?: Ink;
  centered?: boolean;
}

/** All of the app's text. */
export default function Label({
  kind = 'body',
  ink = 'text',
  centered,
  style,
  ...rest
}: LabelProps): ReactElement {
  const color = usePalette()[ink];
  return (
    <Text
      {...rest}
      style={[
        styles.wrapping,
        TYPE[kind],
        { color },
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  wrapping: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
