import { createRoot } from 'react-dom/client';
import { PALETTES } from '../src/constants/palettes';
import { createBrowserSystem } from './browser/browserSystem';
import { createWindowPhone } from './browser/windowPhone';
import './ui/fonts.css';
import './ui/page.css';
import './ui/controls/controls.css';
import './ui/frame/frame.css';
import './ui/panel/panel.css';
import './ui/surfaces/surfaces.css';
import { PhoneDisplay } from './ui/frame/PhoneDisplay';
import { PhoneFrame } from './ui/frame/PhoneFrame';
import { Panel } from './ui/panel/Panel';
import { PhoneContext } from './ui/usePhone';

for (const [name, color] of Object.entries(PALETTES.dark)) {
  document.documentElement.style.setProperty(`--${name}`, color);
}

const system = createBrowserSystem();
const phone = createWindowPhone(system);
window.phone = phone;
phone.openApp();

const isBare = new URLSearchParams(window.location.search).has('bare');

createRoot(document.getElementById('root')!).render(
  <PhoneContext value={{ system, phone }}>
    {isBare ? (
      <main className="bare-page">
        <PhoneDisplay />
      </main>
    ) : (
      <div className="simulator-page">
        <PhoneFrame />
        <Panel />
      </div>
    )}
  </PhoneContext>,
);
