import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { Root } from '@/components/root/root';
import { createEmulatorClients } from '@/dev/emulator-clients';
import { createDeviceServices } from '@/services/create-device-services';

// The emulators run on the computer that serves this bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0];
if (!host) throw new Error('expoConfig.hostUri is missing: start this entry point with "npm run dev:device"');

const services = createDeviceServices(createEmulatorClients(host, getReactNativePersistence(AsyncStorage)));

registerRootComponent(() => <Root services={services} />);
