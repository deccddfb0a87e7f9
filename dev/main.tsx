import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { createAppServices } from '../src/services/appServices';
import { createBrowserDevice } from './device/createBrowserDevice';
import { openWorkerDatabase } from './device/openWorkerDatabase';
import { apiUrl } from './preview/devApi';
import { loadFonts } from './preview/loadFonts';
import { PhoneFrame } from './preview/PhoneFrame';
import { SimulatedSafeArea } from './preview/SimulatedSafeArea';
import { signInFromUrl } from './preview/signInFromUrl';

const MAX_PHONE_WIDTH = 500;

// Detaches inactive tabs, which is the default only on a phone.
enableScreens();

const renderPreview = async (container: HTMLElement) => {
  const root = createRoot(container);
  const isFullscreen = new URLSearchParams(location.search).has('fullscreen');
  if (window.innerWidth > MAX_PHONE_WIDTH && !isFullscreen) {
    await loadFonts();
    root.render(<PhoneFrame />);
    return;
  }

  const fontLoading = loadFonts();
  const device = await createBrowserDevice();
  const services = createAppServices({ device, apiUrl, openDatabase: openWorkerDatabase });
  // As under Metro's inline requires, the screens load while the stored records are being read.
  const [{ default: App }] = await Promise.all([
    import('../App'),
    fontLoading,
    signInFromUrl(services.session),
  ]);
  root.render(
    <SimulatedSafeArea>
      <App services={services} />
    </SimulatedSafeArea>,
  );
};

void renderPreview(document.getElementById('root')!);
