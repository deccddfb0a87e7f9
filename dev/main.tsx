import { createRoot } from 'react-dom/client';
import App from '../App';
import { createBrowserDevice } from './device/createBrowserDevice';
import { apiUrl } from './preview/devApi';
import { loadFonts } from './preview/loadFonts';
import { PhoneFrame } from './preview/PhoneFrame';
import { SimulatedSafeArea } from './preview/SimulatedSafeArea';
import { signInFromUrl } from './preview/signInFromUrl';

const maxPhoneWidth = 500;

const renderPreview = async (container: HTMLElement) => {
  const root = createRoot(container);
  const isFullscreen = new URLSearchParams(location.search).has('fullscreen');
  if (window.innerWidth > maxPhoneWidth && !isFullscreen) {
    await loadFonts();
    root.render(<PhoneFrame />);
    return;
  }

  const [device] = await Promise.all([createBrowserDevice(), loadFonts(), signInFromUrl()]);
  root.render(
    <SimulatedSafeArea>
      <App device={device} apiUrl={apiUrl} />
    </SimulatedSafeArea>,
  );
};

await renderPreview(document.getElementById('root')!);
