import '@expo/metro-runtime';
import { prepareZXingModule } from 'barcode-detector/ponyfill';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import { createRoot } from 'react-dom/client';
import qrDecoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';
import { Root } from '@/components/root/root';
import { createBrowserServices } from './create-browser-services';
import { createDevControls } from './dev-controls';
import { DevPanel } from './panel/dev-panel';

const MIN_PANEL_WINDOW_WIDTH = 780;

// expo-camera would load its browser QR decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(qrDecoderAsset).uri } });

const services = createBrowserServices();
window.bellgate = createDevControls(services);

registerRootComponent(() => <Root services={services} />);

const panelElement = document.getElementById('panel');
if (panelElement && !sessionStorage.getItem('isPanelHidden')) {
  createRoot(panelElement).render(
    <DevPanel controls={window.bellgate} isInitiallyOpen={window.innerWidth >= MIN_PANEL_WINDOW_WIDTH} />,
  );
}
