import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** react-native-linear-gradient does not load in a browser. */
export default function Gradient({
  colors,
  style,
  ...rest
}: ViewProps & { colors: string[] }): ReactElement {
  return (
    <View
      {...rest}
      style={[
        style,
        { backgroundImage: `linear-gradient(${colors.join(', ')})` },
      ]}
    />
  );
}
