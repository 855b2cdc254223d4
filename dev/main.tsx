import { createRoot } from 'react-dom/client';
import { AppActivity } from './AppActivity';
import { createBrowserSystem } from './browser/browserSystem';
import { createWindowPhone } from './browser/windowPhone';
import './ui/fonts.css';
import './ui/page.css';

const system = createBrowserSystem();
window.phone = createWindowPhone(system);
window.phone.openApp();

createRoot(document.getElementById('root')!).render(
  <main className="app-window" data-testid="app-window">
    <AppActivity system={system} />
  </main>,
);
