import { View } from 'react-native';

import { AbortSlewButton } from '@/components/devices/AbortSlewButton';

import { Conditions } from './Conditions';
import { DeviceList } from './DeviceList';
import { NightControls } from './NightControls';
import { Shortcuts } from './Shortcuts';

/** Everything below the latest frame, in either orientation. */
export const RigControls = () => (
  <>
    <View className="gap-2">
      <Shortcuts />
      <NightControls />
      <AbortSlewButton />
    </View>
    <DeviceList />
    <Conditions />
  </>
);
