import type { TFunction } from 'i18next';
import type { Medication } from '../../storage/records/medical';
import type { DateFormatter } from '../../utils/dateFormatter';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import { getDisplayName } from '../people';
import { sortSosRecipients } from '../sos/sosRecipients';
import { hasMedicalDetails, type MedicalData } from './medicalData';

/** In the order in which a responder needs them. */
const SECTION_IDS = [
  'fullName',
  'dateOfBirth',
  'damageWarning',
  'allergies',
  'bloodType',
  'conditions',
  'medications',
  'advanceDirective',
  'notes',
  'emergencyContacts',
  'doctor',
  'homeAddress',
  'insurer',
  'policyNumber',
  'updatedAt',
] as const;

export type MedicalSectionId = (typeof SECTION_IDS)[number];

/** A reader could mistake the absence of one of these for "none", so they are never omitted. */
const CLINICAL_LIST_IDS: MedicalSectionId[] = ['allergies', 'conditions', 'medications'];

export interface MedicalEntry {
  text: string;
  detail?: string;
  /** The number that a tap on the entry calls. */
  phone?: string;
  /** `text` states that the value is missing. */
  isPlaceholder?: boolean;
}

export interface MedicalSection {
  id: MedicalSectionId;
  heading: string;
  entries: MedicalEntry[];
  /** The section can change how a responder treats the person, and is highlighted. */
  isAlert: boolean;
}

export interface MedicalFormatting {
  t: TFunction;
  dateFormatter: DateFormatter;
  /** `null` formats every phone number in international form. */
  region: string | null;
}

export function describeMedication({ name, dose, frequency }: Medication): MedicalEntry {
  // Without parentheses, "Humalog Mix 25" and "10 units" would read as one number.
  const doseText = dose !== '' && /\d$/.test(name) ? `(${dose})` : dose;
  return { text: `${name} ${doseText}`.trim(), detail: frequency || undefined };
}

function toEntries(...texts: (string | null)[]): MedicalEntry[] {
  return texts.flatMap(text => (text ? { text } : []));
}

function describePerson(name: string, phone: string, region: string | null): MedicalEntry {
  const number = formatPhoneNumber(phone, region);
  const text = name || number;
  return { text, detail: text === number ? undefined : number, phone };
}

function listEmergencyContacts(data: MedicalData, region: string | null): MedicalEntry[] {
  return sortSosRecipients(data.sosRecipients).map(person =>
    describePerson(getDisplayName(data, person, region), person.phone, region),
  );
}

function listRecordEntries(
  { medicalRecord: record, medications }: MedicalData,
  { t, dateFormatter, region }: MedicalFormatting,
): Partial<Record<MedicalSectionId, MedicalEntry[]>> {
  function addPlaceholder(entries: MedicalEntry[]): MedicalEntry[] {
    return entries.length > 0 ? entries : [{ text: t('medical.notEntered'), isPlaceholder: true }];
  }

  const { dateOfBirth, allergies, bloodType, doctorName, doctorPhone, updatedAt } = record;
  return {
    fullName: toEntries(record.fullName),
    dateOfBirth: toEntries(dateOfBirth && dateFormatter.formatIsoDate(dateOfBirth)),
    allergies:
      allergies.length === 0 && record.hasNoKnownAllergies
        ? toEntries(t('medical.noKnownAllergies'))
        : addPlaceholder(toEntries(...allergies)),
    bloodType: [
      { text: t(`medical.bloodTypes.${bloodType}`), isPlaceholder: bloodType === 'unknown' },
    ],
    conditions: addPlaceholder(toEntries(...record.conditions)),
    medications: addPlaceholder(medications.map(describeMedication)),
    advanceDirective: toEntries(record.advanceDirective),
    notes: toEntries(record.notes),
    doctor: doctorPhone ? [describePerson(doctorName, doctorPhone, region)] : toEntries(doctorName),
    homeAddress: toEntries(record.homeAddress),
    insurer: toEntries(record.insurer),
    policyNumber: toEntries(record.policyNumber),
    updatedAt: toEntries(updatedAt === null ? null : dateFormatter.formatDate(updatedAt)),
  };
}

/** The content of the screen, the export and the lock screen. None of it depends on the time. */
export function buildMedicalSections(
  data: MedicalData,
  formatting: MedicalFormatting,
): MedicalSection[] {
  const { t, region } = formatting;
  const hasAllergies = data.medicalRecord.allergies.length > 0;
  const entriesById = {
    ...(hasMedicalDetails(data) ? listRecordEntries(data, formatting) : {}),
    damageWarning: toEntries(data.medicalRecord.isDamaged ? t('medical.damageWarning') : null),
    emergencyContacts: listEmergencyContacts(data, region),
  };
  return SECTION_IDS.flatMap(id => {
    const entries = entriesById[id] ?? [];
    const title = t(`medical.sections.${id}`);
    // The count shows that a list continues past the edge of the screen.
    const heading =
      CLINICAL_LIST_IDS.includes(id) && entries.length > 1
        ? t('medical.countedHeading', { title, total: entries.length })
        : title;
    const isAlert = id === 'damageWarning' || (id === 'allergies' && hasAllergies);
    return entries.length > 0 ? { id, heading, entries, isAlert } : [];
  });
}
