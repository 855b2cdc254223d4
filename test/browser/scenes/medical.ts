import { FORTY_MEDICATIONS, MULTILINGUAL_RECORD } from '../../support/medicalSamples';
import { EMPTY_HOME_SETUP, NO_PIN_SETUP } from '../../support/phoneSetups';
import { tapButtons, waitForHeading } from '../../support/sceneSteps';
import type { Scene, SceneContext } from './Scene';

async function openMedicalId(context: SceneContext): Promise<void> {
  await tapButtons(context, context.t('home.medicalId'));
  await waitForHeading(context, context.t('medical.title'));
}

async function openEditor(context: SceneContext): Promise<void> {
  await openMedicalId(context);
  await tapButtons(context, context.t('common.edit'));
  await waitForHeading(context, context.t('medical.editor.title'));
}

async function openMedication(context: SceneContext): Promise<void> {
  const { page, phone, t } = context;
  await openEditor(context);
  await phone.tap(page.getByRole('button', { name: 'Warfarin' }));
  await page.getByRole('textbox', { name: t('medical.editor.dose', { number: 1 }) }).waitFor();
}

export const medicalScenes: Scene[] = [
  { name: 'medical-id', open: openMedicalId },
  { name: 'medical-id-empty', setup: EMPTY_HOME_SETUP, open: openMedicalId },
  {
    name: 'medical-id-long',
    setup: {
      data: {
        medicalRecord: { ...MULTILINGUAL_RECORD, photoUri: 'margaret.jpg' },
        medications: FORTY_MEDICATIONS,
      },
    },
    open: openMedicalId,
  },
  {
    name: 'medical-id-damaged',
    setup: { storage: { medicalRecord: '{"fullName":"Edith Example","allergies":7}' } },
    open: openMedicalId,
  },
  {
    name: 'medical-id-unreadable',
    setup: { state: { isStorageReadFailing: true } },
    open: openMedicalId,
  },
  { name: 'medical-editor', setup: NO_PIN_SETUP, open: openEditor },
  { name: 'medical-editor-medication', setup: NO_PIN_SETUP, open: openMedication },
  {
    name: 'medical-editor-remove-dialog',
    setup: NO_PIN_SETUP,
    async open(context) {
      const { page, phone, t } = context;
      await openMedication(context);
      const label = t('medical.editor.itemLabels.medications', { number: 1 });
      await phone.tap(
        page.getByRole('button', { name: t('medical.editor.removeItem', { label }) }),
      );
      await page.getByRole('alertdialog').waitFor();
    },
  },
  {
    name: 'medical-editor-ambiguous-date',
    setup: EMPTY_HOME_SETUP,
    async open(context) {
      const { page, phone, t } = context;
      await openEditor(context);
      await page.getByRole('textbox', { name: t('medical.sections.dateOfBirth') }).fill('3/4/38');
      await phone.tapButtons(t('common.save'));
      await page.getByText(t('medical.editor.notSaved')).first().waitFor();
    },
  },
  {
    name: 'medical-editor-doctor-picker',
    setup: NO_PIN_SETUP,
    async open(context) {
      const { page, phone, t } = context;
      await openEditor(context);
      await phone.tapButtons(t('medical.editor.chooseDoctor'));
      await page.getByRole('button', { name: 'Dr Okafor' }).scrollIntoViewIfNeeded();
    },
  },
];
