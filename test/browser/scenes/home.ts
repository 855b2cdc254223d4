import { createSamplePreset } from '../../../dev/presets/sample';
import { expect } from '../../support/browserTest';
import type { Scene, SceneContext } from './Scene';

/** The longest name allowed: 40 characters. */
export const LONG_NAME = 'Margarethe Wolfeschlegelstein von Bergen';

const { contacts } = createSamplePreset().data;

export const CONTACTS_WITH_LONG_NAME = [{ ...contacts[0], name: LONG_NAME }, ...contacts.slice(1)];

async function waitForHome({ page, t }: SceneContext): Promise<void> {
  await expect(page.getByRole('button', { name: t('home.medicalId') })).toBeVisible();
}

export const homeScenes: Scene[] = [
  { name: 'home', open: waitForHome },
  {
    name: 'home-empty',
    setup: { data: { contacts: [], appSlots: [], sosRecipients: [], trustedRequesters: [] } },
    open: waitForHome,
  },
  {
    name: 'home-long-name-and-date',
    setup: {
      data: { contacts: CONTACTS_WITH_LONG_NAME, settings: { speaksButtonNames: true } },
      state: { is24HourClock: false },
      time: '2027-09-29T22:48:00-04:00',
    },
    open: waitForHome,
  },
  ...[2, 4].map(contactCount => ({
    name: `home-${contactCount}-faces`,
    setup: {
      data: {
        contacts: contacts.slice(0, contactCount),
        appSlots: [],
        settings: { hidesEmptyTiles: true },
      },
    },
    open: waitForHome,
  })),
];
