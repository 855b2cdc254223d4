import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BigButton } from '../../components/BigButton';
import { Question } from '../../components/Question';
import { ScrollArea } from '../../components/ScrollArea';
import { RADII } from '../../constants/theme';
import { useBackKey } from '../../hooks/useBackKey';
import { useSosStatusRequest } from '../../hooks/useSosStatusRequest';
import { useStoredData } from '../../hooks/useStoredData';
import { getCurrentEvent, getSosActivity } from '../../services/sos/eventQueries';
import { CrashMedicalId } from './CrashMedicalId';
import { SosHoldLayout } from './SosHoldLayout';
import { SosStatusView } from './SosStatusView';

/** Replaces the navigator after a render error. */
export function CrashScreen({ onRestart }: { onRestart(): void }) {
  const { t } = useTranslation();
  const event = useStoredData(getCurrentEvent);
  const activity = getSosActivity(event);
  const [overlay, setOverlay] = useState<'status' | 'medicalId' | null>(
    activity === 'running' ? 'status' : null,
  );
  const isStatusOpen = overlay === 'status' && event !== undefined;
  const hasOverlay = isStatusOpen || overlay === 'medicalId';

  function openStatus(): void {
    setOverlay('status');
  }

  function openMedicalId(): void {
    setOverlay('medicalId');
  }

  function closeOverlay(): void {
    setOverlay(null);
  }

  useSosStatusRequest(openStatus);
  useBackKey(hasOverlay ? closeOverlay : onRestart);

  const restartButton = (
    <BigButton
      label={t('sos.crash.restart')}
      variant="primary"
      style={styles.restart}
      onPress={onRestart}
    />
  );
  return (
    <>
      {/* Stays mounted under the status, to receive the release of the finger that opened it. */}
      <View aria-hidden={hasOverlay} collapsable={false} style={styles.fill}>
        <SosHoldLayout sideButton={restartButton}>
          <ScrollArea>
            <BigButton label={t('home.medicalId')} icon="medical-bag" onPress={openMedicalId} />
            <Question
              icon="restart-alert"
              title={t('sos.crash.title')}
              explanation={t('sos.crash.message')}
            />
            {activity !== 'idle' && (
              <BigButton label={t('sos.crash.showStatus')} variant="danger" onPress={openStatus} />
            )}
          </ScrollArea>
        </SosHoldLayout>
      </View>
      {isStatusOpen && (
        <View style={StyleSheet.absoluteFill}>
          <SosStatusView event={event} onBack={closeOverlay} onOpenMedicalId={openMedicalId} />
        </View>
      )}
      {overlay === 'medicalId' && (
        <View style={StyleSheet.absoluteFill}>
          <CrashMedicalId onBack={closeOverlay} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  restart: { flexGrow: 1, borderRadius: RADII.dock },
});
