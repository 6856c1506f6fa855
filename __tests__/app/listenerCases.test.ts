import { Platform } from 'react-native';
import { listenerCases } from '../support/listenerCases';
import { launch } from '../support/phone/launch';

describe('unlocked', () => listenerCases(launch));
describe('locked', () =>
  listenerCases(launch, { locked: true, suspends: Platform.OS === 'ios' }));
