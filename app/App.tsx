import { Text } from 'react-native';
import { DeviceContext, type Device } from './src/services/device';

export function App({ device }: { device: Device }) {
  return (
    <DeviceContext value={device}>
      <Text>Vanclerk</Text>
    </DeviceContext>
  );
}
