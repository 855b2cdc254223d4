import type { Composer } from '../../../src/device/Composer';
import type { PhoneSystem } from '../system/PhoneSystem';

export function createComposer({ state, surfaces, appendLog }: PhoneSystem): Composer {
  async function openComposer(channel: 'sms' | 'email', to: string): Promise<boolean> {
    if (state.getState().missingSystemApps.includes(channel)) {
      return false;
    }
    appendLog({ kind: 'composer', to });
    surfaces.showSurface({ kind: 'composer', channel, to });
    return true;
  }

  return {
    composeSms: phone => openComposer('sms', phone),
    composeEmail: address => openComposer('email', address),
    async shareText(title, text) {
      if (state.getState().missingSystemApps.includes('share')) {
        return false;
      }
      appendLog({ kind: 'composer', to: 'share', body: text });
      return surfaces.showPrompt({ kind: 'share', title, text }, () => true);
    },
  };
}
