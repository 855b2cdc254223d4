import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BigButton } from '../../components/BigButton';
import { ButtonRow } from '../../components/ButtonRow';
import { Paragraph } from '../../components/Paragraph';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollArea } from '../../components/ScrollArea';
import { useDialogs } from '../../hooks/useDialogs';
import { useIsDataLoaded } from '../../hooks/useIsDataLoaded';
import { useRegion } from '../../hooks/useRegion';
import { useServices } from '../../hooks/useServices';
import {
  hasRecipients,
  listReportedCalls,
  listReportedMessages,
} from '../../services/sos/eventQueries';
import type { SosEvent } from '../../storage/records/sosEvent';
import { getEmergencyNumber } from '../../utils/emergencyNumbers';
import { MainCallButtons, SecondaryCallButton } from './CallButtons';
import { ResultRows } from './ResultRows';
import { StatusBanner } from './StatusBanner';
import { WarningRows } from './WarningRows';

const SOLE_ACTION_HEIGHT = 128;

interface SosStatusViewProps {
  event: SosEvent;
  onBack(): void;
  onOpenMedicalId?(): void;
}

/** Needs no navigator, so that the crash screen can show it too. */
export function SosStatusView({ event, onBack, onOpenMedicalId }: SosStatusViewProps) {
  const { t } = useTranslation();
  const { sos } = useServices();
  const { requestConfirmation } = useDialogs();
  const number = getEmergencyNumber(useRegion());
  const isLoaded = useIsDataLoaded();
  const isEmergencyOnly = !event.isTest && !hasRecipients(event);
  const canStop = (hasRecipients(event) || !isLoaded) && !event.isStopped;

  async function confirmSafe(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sos.status.safeTitle'),
      message: t('sos.status.safeMessage'),
      confirmLabel: t('sos.status.safeConfirm'),
      cancelLabel: t('sos.status.safeCancel'),
    });
    if (isConfirmed) {
      sos.stopSos();
    }
  }

  const emergencyProps = {
    label: t('sos.status.callEmergency', { number }),
    onPress: sos.callEmergencyNumber,
  };
  const stopProps = event.isTest
    ? { label: t('sos.status.endTest'), onPress: sos.stopSos }
    : { label: t('sos.status.safe'), onPress: confirmSafe };
  const controls = (
    <>
      <MainCallButtons event={event} />
      {isEmergencyOnly && event.ladder.phase !== 'in_call' && (
        <BigButton
          {...emergencyProps}
          icon="phone"
          variant="sos"
          size="large"
          style={styles.soleAction}
        />
      )}
      <ButtonRow>
        {!event.isTest && !isEmergencyOnly && <BigButton {...emergencyProps} variant="danger" />}
        {onOpenMedicalId && <BigButton label={t('home.medicalId')} onPress={onOpenMedicalId} />}
      </ButtonRow>
      <ButtonRow>
        <BigButton label={t('common.back')} icon="arrow-left" onPress={onBack} />
        {canStop && <BigButton {...stopProps} />}
      </ButtonRow>
    </>
  );

  return (
    <ScreenLayout controls={controls}>
      <ScrollArea>
        <StatusBanner event={event} />
        {isEmergencyOnly && (
          <Paragraph variant="body" align="center">
            {t('sos.status.emergencyHint', { number })}
          </Paragraph>
        )}
        <WarningRows event={event} />
        <ResultRows
          event={event}
          messages={listReportedMessages(event)}
          calls={listReportedCalls(event)}
          onRetry={sos.retryMessage}
        />
        <SecondaryCallButton event={event} />
      </ScrollArea>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  soleAction: { minHeight: SOLE_ACTION_HEIGHT },
});
