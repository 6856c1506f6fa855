// Replaces the native side of each library. Their JS, and all of ours, is the real thing.
import { NativeModules } from 'react-native';
import { device } from './device';

NativeModules.VideoManager = new Proxy(
  {},
  {
    get:
      (_target, method) =>
      (...args) =>
        device.phone.video[method](...args),
  },
);

jest.mock('react-native-video/src/specs/VideoNativeComponent', () => {
  const { Component } = require('react');
  const mocked = require('./device').device;
  return class RCTVideo extends Component {
    componentDidMount() {
      this.componentDidUpdate();
    }
    componentDidUpdate() {
      const { props } = this;
      mocked.phone.whenDrawing(() => mocked.phone.video.setProps(props));
    }
    componentWillUnmount() {
      mocked.phone.video.destroy();
    }
    render() {
      return null;
    }
  };
});

jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: () => 1,
}));

jest.mock('@react-native-community/netinfo', () => {
  const mocked = require('./device').device;
  return {
    configure: config => mocked.netInfoCalls.push(config),
    addEventListener(listener) {
      mocked.netInfoCalls.push('listen');
      return mocked.phone.watchNetwork(listener);
    },
    refresh: () => mocked.phone.announceNetwork(),
  };
});

jest.mock('@react-native-async-storage/async-storage', () => {
  const mocked = require('./device').device;
  return {
    getItem: key => mocked.phone.storage.getItem(key),
    setItem: (key, value) => mocked.phone.storage.setItem(key, value),
  };
});

jest.mock('react-native/Libraries/Utilities/useColorScheme', () => {
  const { useSyncExternalStore } = require('react');
  const mocked = require('./device').device;
  return {
    __esModule: true,
    default: function useColorScheme() {
      return useSyncExternalStore(
        mocked.phone.watchScheme,
        () => mocked.phone.scheme,
      );
    },
  };
});

jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
