import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { killApp } from '../app';
import { installProcessGlobals } from '../appProcess';
import { removeDeviceStorage, resetDeviceState } from '../deviceState';
import { installNativeFakes } from '../nativeFakes';
import { resetTestRelay, startTestRelay, stopTestRelay } from '../testRelay';

configure({ asyncUtilTimeout: 30_000 });
installProcessGlobals();
installNativeFakes();

beforeAll(() =>
  startTestRelay({ hasUpstream: expect.getState().testPath.endsWith('.relay.test.js') }),
);

beforeEach(() => {
  // Real I/O completes outside act(), which would otherwise log a warning for each update.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetDeviceState();
  resetTestRelay();
});

afterEach(async () => {
  jest.useRealTimers();
  await killApp();
  removeDeviceStorage();
});

afterAll(stopTestRelay);
