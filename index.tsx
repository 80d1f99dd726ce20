import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import { Root } from '@/components/root/root';
import { createDeviceServices } from '@/services/create-device-services';
import { createFirebaseClients } from '@/services/firebase/create-firebase-clients';
import { parseFirebaseSettings } from '@/services/firebase/firebase-settings';

// Expo inlines each variable at build time, and only when it is spelled out like this.
const settings = parseFirebaseSettings({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
});
const services = createDeviceServices(createFirebaseClients(settings, getReactNativePersistence(AsyncStorage)));

registerRootComponent(() => <Root services={services} />);
