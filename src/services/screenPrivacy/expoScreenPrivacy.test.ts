import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { expoScreenPrivacy } from './expoScreenPrivacy';

jest.mock('expo-screen-capture');

test('hides the snapshot with the call that the platform supports', async () => {
  await expoScreenPrivacy.setSnapshotHidden(true);
  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
