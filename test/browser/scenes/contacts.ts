import { GALLERY_PICTURES } from '../../../dev/artwork/pictures';
import type { PhonePatch } from '../../../dev/phone/PhoneConfig';
import { ANNA, DAVID, MARGARET } from '../../../dev/presets/people';
import { createSamplePreset } from '../../../dev/presets/sample';
import type { Contact } from '../../../src/storage/records/contact';
import { expect } from '../../support/browserTest';
import { removeSetupPin } from '../../support/phoneSetups';
import { openSettings, tapButtons, waitForText } from '../../support/sceneSteps';
import { CONTACTS_WITH_LONG_NAME, LONG_NAME } from './home';
import type { Scene, SceneContext } from './Scene';

const [anna, david, priya, doctor] = createSamplePreset().data.contacts;

const CONTACTS = [anna, david, priya, { ...doctor, tilePosition: null }];

function createSetup(state: PhonePatch = {}, contacts: Contact[] = CONTACTS) {
  return removeSetupPin({ data: { contacts }, state });
}

async function openContactAction(context: SceneContext, name: string): Promise<void> {
  await tapButtons(context, name);
  await expect(context.page.getByRole('heading', { name })).toBeVisible();
}

async function openContactList(context: SceneContext): Promise<void> {
  await openSettings(context, context.t('settings.people.title'));
  await waitForText(context, context.t('contacts.tiles.notOnHome'));
}

async function openNewContact(context: SceneContext): Promise<void> {
  await tapButtons(context, context.t('home.addContact', { number: 4 }));
  await waitForText(context, context.t('contacts.editor.addTitle'));
}

/** A scene that is one tap away from the editor, and shows the text of `expectedKey`. */
function createEditorScene(name: string, buttonKey, expectedKey, state?: PhonePatch): Scene {
  return {
    name,
    setup: createSetup(state),
    async open(context) {
      await openNewContact(context);
      await tapButtons(context, context.t(buttonKey));
      await waitForText(context, context.t(expectedKey));
    },
  };
}

export const contactScenes: Scene[] = [
  { name: 'contact-action', open: context => openContactAction(context, ANNA.name) },
  {
    name: 'contact-action-long-name',
    setup: createSetup({}, CONTACTS_WITH_LONG_NAME),
    open: context => openContactAction(context, LONG_NAME),
  },
  {
    name: 'contact-action-emergency-number',
    setup: createSetup({}, [
      { ...doctor, name: 'Ambulance', phone: '911', email: null, photoUri: null },
    ]),
    open: context => openContactAction(context, 'Ambulance'),
  },
  { name: 'contact-list', setup: createSetup(), open: openContactList },
  { name: 'contact-editor-new', setup: createSetup(), open: openNewContact },
  createEditorScene('contact-editor-error', 'common.save', 'contacts.nameErrors.empty'),
  {
    name: 'contact-editor-existing',
    setup: createSetup(),
    async open(context) {
      await openContactList(context);
      await tapButtons(context, ANNA.name);
      await waitForText(context, context.t('contacts.editor.editTitle'));
    },
  },
  {
    name: 'contact-delete-dialog',
    setup: createSetup(),
    async open(context) {
      await openContactList(context);
      await tapButtons(context, ANNA.name, context.t('contacts.editor.delete'));
      await expect(context.page.getByRole('alertdialog')).toBeVisible();
    },
  },
  {
    name: 'contact-swap-dialog',
    setup: createSetup(),
    async open(context) {
      await openNewContact(context);
      await context.phone.tap(context.page.getByRole('radio', { name: DAVID.name }));
      await expect(context.page.getByRole('alertdialog')).toBeVisible();
    },
  },
  {
    name: 'contact-import',
    setup: createSetup(),
    async open(context) {
      await openNewContact(context);
      await tapButtons(context, context.t('contacts.import.open'));
      await waitForText(context, ANNA.fullName);
    },
  },
  createEditorScene('contact-import-empty', 'contacts.import.open', 'contacts.import.emptyTitle', {
    addressBook: [],
  }),
  {
    name: 'contact-import-number-choice',
    setup: createSetup(),
    async open(context) {
      await openNewContact(context);
      await tapButtons(context, context.t('contacts.import.open'));
      await context.page.getByRole('textbox', { name: context.t('common.search') }).fill('marg');
      await tapButtons(context, MARGARET.fullName);
      await waitForText(context, context.t('contacts.import.chooseNumber'));
    },
  },
  createEditorScene('photo-camera', 'contacts.photo.camera', 'contacts.photo.cameraTitle'),
  createEditorScene(
    'photo-camera-unavailable',
    'contacts.photo.camera',
    'contacts.photo.cameraUnavailable',
    {
      hasCamera: false,
    },
  ),
  {
    name: 'photo-crop',
    setup: createSetup(),
    async open(context) {
      await openNewContact(context);
      await tapButtons(context, context.t('contacts.photo.gallery'));
      await context.phone.answerPrompt('gallery', GALLERY_PICTURES.couple);
      await waitForText(context, context.t('contacts.photo.cropTitle'));
    },
  },
];
