import type { LockScreenMedicalId } from '../../device/Notifications';
import { hasMedicalDetails, type MedicalData } from './medicalData';
import {
  buildMedicalSections,
  type MedicalFormatting,
  type MedicalSection,
  type MedicalSectionId,
} from './medicalSections';

/** Text can be read in another country, so its phone numbers are always international. */
type TextFormatting = Omit<MedicalFormatting, 'region'>;

const IS_ON_LOCK_SCREEN: Record<MedicalSectionId, boolean> = {
  fullName: true,
  dateOfBirth: true,
  damageWarning: true,
  allergies: true,
  bloodType: true,
  conditions: true,
  medications: true,
  advanceDirective: true,
  notes: true,
  emergencyContacts: true,
  doctor: true,
  homeAddress: false,
  insurer: false,
  policyNumber: false,
  updatedAt: true,
};

export function formatEntries({ entries }: MedicalSection): string {
  // A hyphen as the bullet could be read as a minus sign.
  const bullet = entries.length > 1 ? '• ' : '';
  return entries
    .map(({ text, detail }) => bullet + (detail === undefined ? text : `${text}: ${detail}`))
    .join('\n');
}

export function buildExportText(data: MedicalData, formatting: TextFormatting): string {
  const paragraphs = buildMedicalSections(data, { ...formatting, region: null }).map(
    section => `${section.heading}\n${formatEntries(section)}`,
  );
  return [formatting.t('medical.title'), ...paragraphs].join('\n\n');
}

export function buildLockScreenContent(
  data: MedicalData,
  formatting: TextFormatting,
): LockScreenMedicalId {
  const { t } = formatting;
  const sections = buildMedicalSections(data, { ...formatting, region: null })
    .filter(section => IS_ON_LOCK_SCREEN[section.id])
    .map(section => ({ heading: section.heading, text: formatEntries(section) }));
  const emptySection = { heading: t('medical.details'), text: t('medical.empty') };
  return {
    notification: { title: t('medical.title'), body: t('medical.lockScreen.notificationBody') },
    title: t('medical.title'),
    sections: hasMedicalDetails(data) ? sections : [emptySection, ...sections],
    closeLabel: t('medical.lockScreen.close'),
  };
}
