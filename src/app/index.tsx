import { useLayoutEffect, useState, type ReactElement } from 'react';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ControlsContext, createRuntime } from '@store/runtime';
import Navigator from './Navigator';
import Overlays from './Overlays';
import Themed from './Themed';

export default function App(): ReactElement {
  const [{ store, controls, Surface, start }] = useState(createRuntime);
  // A layout effect is undone while the player's view still exists, so the sound can be stopped.
  useLayoutEffect(start, [start]);

  return (
    <Provider store={store}>
      <ControlsContext value={controls}>
        <Surface />
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <Themed>
            <Navigator />
            <Overlays />
          </Themed>
        </SafeAreaProvider>
      </ControlsContext>
    </Provider>
  );
}
