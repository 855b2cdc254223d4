import { NO_PIN_SETTINGS } from '../../../dev/presets/samplePin';
import { FORTY_MEDICATIONS, MULTILINGUAL_RECORD } from '../../support/medicalSamples';
import type { Scene, SceneContext } from './Scene';

const NO_PIN = { data: { settings: NO_PIN_SETTINGS } };
const EMPTY: Scene['setup'] = { preset: 'fresh', data: { settings: { firstRunDone: true } } };

async function openMedicalId({ page, phone, t }: SceneContext): Promise<void> {
  await phone.tap(page.getByRole('button', { name: t('home.medicalId'), exact: true }));
  await page.getByRole('heading', { name: t('medical.title') }).waitFor();
}

async function openEditor(context: SceneContext): Promise<void> {
  const { page, phone, t } = context;
  await openMedicalId(context);
  await phone.tap(page.getByRole('button', { name: t('common.edit'), exact: true }));
  await page.getByRole('heading', { name: t('medical.editor.title') }).waitFor();
}

async function openMedication(context: SceneContext): Promise<void> {
  const { page, phone, t } = context;
  await openEditor(context);
  await phone.tap(page.getByRole('button', { name: 'Warfarin' }));
  await page.getByRole('textbox', { name: t('medical.editor.dose', { number: 1 }) }).waitFor();
}

export const medicalScenes: Scene[] = [
  { name: 'medical-id', open: openMedicalId },
  { name: 'medical-id-empty', setup: EMPTY, open: openMedicalId },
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
  { name: 'medical-editor', setup: NO_PIN, open: openEditor },
  { name: 'medical-editor-medication', setup: NO_PIN, open: openMedication },
  {
    name: 'medical-editor-remove-dialog',
    setup: NO_PIN,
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
    setup: EMPTY,
    async open(context) {
      const { page, phone, t } = context;
      await openEditor(context);
      await page.getByRole('textbox', { name: t('medical.sections.dateOfBirth') }).fill('3/4/38');
      await phone.tap(page.getByRole('button', { name: t('common.save'), exact: true }));
      await page.getByText(t('medical.editor.notSaved')).first().waitFor();
    },
  },
  {
    name: 'medical-editor-doctor-picker',
    setup: NO_PIN,
    async open(context) {
      const { page, phone, t } = context;
      await openEditor(context);
      await phone.tap(page.getByRole('button', { name: t('medical.editor.chooseDoctor') }));
      await page.getByRole('button', { name: 'Dr Okafor' }).scrollIntoViewIfNeeded();
    },
  },
];
