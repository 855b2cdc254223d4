import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { Paragraph } from '../../components/Paragraph';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenTitle } from '../../components/ScreenTitle';
import { ScrollArea } from '../../components/ScrollArea';
import { SectionHeading } from '../../components/SectionHeading';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useIsDataLoaded } from '../../hooks/useIsDataLoaded';
import { useMedicalData } from '../../hooks/useMedicalData';
import { useRegion } from '../../hooks/useRegion';
import { hasMedicalDetails } from '../../services/medical/medicalData';
import { buildMedicalSections } from '../../services/medical/medicalSections';
import { formatEntries } from '../../services/medical/medicalText';

/** Medical ID as plain text. It needs no navigator, and none of the components that may have thrown. */
export function CrashMedicalId({ onBack }: { onBack(): void }) {
  const { t } = useTranslation();
  const isLoaded = useIsDataLoaded();
  const data = useMedicalData();
  const dateFormatter = useDateFormatter();
  const region = useRegion();

  return (
    <ScreenLayout
      controls={<BigButton label={t('common.back')} icon="arrow-left" onPress={onBack} />}
    >
      <ScrollArea>
        <ScreenTitle title={t('medical.title')} />
        {!hasMedicalDetails(data) && (
          <Paragraph variant="body" color="text">
            {t(isLoaded ? 'medical.empty' : 'common.unreadableTitle')}
          </Paragraph>
        )}
        {buildMedicalSections(data, { t, dateFormatter, region }).map(section => (
          <Fragment key={section.id}>
            <SectionHeading>{section.heading}</SectionHeading>
            <Paragraph variant="body" color="text">
              {formatEntries(section)}
            </Paragraph>
          </Fragment>
        ))}
      </ScrollArea>
    </ScreenLayout>
  );
}
