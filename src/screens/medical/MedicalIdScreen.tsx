import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { DeferredContent } from '../../components/DeferredContent';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { UnreadableDataScreen } from '../../components/UnreadableDataScreen';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useIsDataLoaded } from '../../hooks/useIsDataLoaded';
import { useIsSetupLocked } from '../../hooks/useIsSetupLocked';
import { useMedicalData } from '../../hooks/useMedicalData';
import { useRegion } from '../../hooks/useRegion';
import { hasMedicalDetails } from '../../services/medical/medicalData';
import {
  buildMedicalSections,
  type MedicalSectionId,
} from '../../services/medical/medicalSections';
import { MedicalIdHeader } from './MedicalIdHeader';
import { MedicalSectionCard } from './MedicalSectionCard';

const HEADER_SECTION_IDS: MedicalSectionId[] = ['fullName', 'dateOfBirth'];

/** With the header, about as many as a phone shows without scrolling. */
const INITIAL_CARD_COUNT = 4;

export function MedicalIdScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLoaded = useIsDataLoaded();
  const isSetupLocked = useIsSetupLocked();
  const data = useMedicalData();
  const dateFormatter = useDateFormatter();
  const region = useRegion();
  const sections = useMemo(
    () => buildMedicalSections(data, { t, dateFormatter, region }),
    [data, t, dateFormatter, region],
  );

  if (!isLoaded) {
    return <UnreadableDataScreen title={t('medical.title')} />;
  }
  const editButton = (
    <BigButton
      label={t('common.edit')}
      icon={isSetupLocked ? 'lock' : 'pencil'}
      onPress={() => navigation.navigate('MedicalEditor')}
    />
  );
  const cards = sections
    .filter(section => !HEADER_SECTION_IDS.includes(section.id))
    .map(section => <MedicalSectionCard key={section.id} section={section} />);
  return (
    <Screen barAction={editButton}>
      <MedicalIdHeader record={data.medicalRecord} />
      {!hasMedicalDetails(data) && (
        <EmptyState
          icon="clipboard-text-outline"
          title={t('medical.empty')}
          message={t('medical.emptyHint')}
        />
      )}
      {cards.slice(0, INITIAL_CARD_COUNT)}
      <DeferredContent>{cards.slice(INITIAL_CARD_COUNT)}</DeferredContent>
    </Screen>
  );
}
