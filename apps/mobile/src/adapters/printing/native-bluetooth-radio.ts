import { Linking, PermissionsAndroid, Platform } from 'react-native';
import BleManager, { BleState } from 'react-native-ble-manager';
import type { BluetoothRadio, BluetoothState } from '../../services';

const ANDROID_12_API_LEVEL = 31;

const STATES: Record<BleState, BluetoothState> = {
  [BleState.On]: 'on',
  [BleState.Off]: 'off',
  [BleState.TurningOff]: 'off',
  [BleState.Unauthorized]: 'unauthorized',
  [BleState.Unsupported]: 'unsupported',
  [BleState.TurningOn]: 'unknown',
  [BleState.Resetting]: 'unknown',
  [BleState.Unknown]: 'unknown',
};

export const nativeBluetoothRadio: BluetoothRadio = {
  async requestPermission() {
    // iOS asks when the manager starts, and reports a refusal as a state.
    if (Platform.OS !== 'android') return true;
    const results = await PermissionsAndroid.requestMultiple(
      Platform.Version >= ANDROID_12_API_LEVEL
        ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
        : ['android.permission.ACCESS_FINE_LOCATION'],
    );
    return Object.values(results).every((result) => result === 'granted');
  },
  async getState() {
    if (!(await BleManager.isStarted())) await BleManager.start({ showAlert: false });
    return STATES[await BleManager.checkState()];
  },
  openSettings: () =>
    Platform.OS === 'android' ? Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS') : Linking.openSettings(),
};
