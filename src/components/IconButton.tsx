import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@theme/icons';
import Icon from './Icon';
import Touch from './Touch';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

export default function IconButton({
  icon,
  label,
  onPress,
}: IconButtonProps): ReactElement {
  return (
    <Touch label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
