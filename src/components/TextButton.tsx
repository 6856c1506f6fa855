import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@theme/metrics';
import { usePalette } from '@theme/theme';
import Label from './Label';
import Touch from './Touch';

interface TextButtonProps {
  label: string;
  onPress(): void;
  disabled?: boolean;
}

export default function TextButton({
  label,
  onPress,
  disabled,
}: TextButtonProps): ReactElement {
  const borderColor = usePalette().border;
  return (
    <Touch
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, { borderColor }]}
    >
      <Label kind="strong" ink="accent" centered>
        {label}
      </Label>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    borderWidth: 1,
    borderRadius: RADIUS,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    maxWidth: '100%',
  },
});
