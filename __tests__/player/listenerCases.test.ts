import { startFakeEngine } from '../support/fakeEngineRig';
import { listenerCases } from '../support/listenerCases';

describe('on a fake engine', () => listenerCases(startFakeEngine));
