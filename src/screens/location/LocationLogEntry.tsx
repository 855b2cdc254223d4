import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusRow } from '../../components/StatusRow';
import { SPACING } from '../../constants/theme';
import { useDisplayName } from '../../hooks/useDisplayName';
import type { LocationSend } from '../../storage/records/locationSend';
import { buildMapLink } from '../../utils/mapLink';
import { OUTCOME_TONES } from './outcomeTones';
import { useSharingText } from './useSharingText';

interface LocationLogEntryProps {
  entry: LocationSend;
  /** A failure that a later send has superseded offers no Retry. */
  isLatestForRecipient: boolean;
}

export const LocationLogEntry = memo(function LocationLogEntryView({
  entry,
  isLatestForRecipient,
}: LocationLogEntryProps) {
  const { to: phone, reason, sentAt, lat, lng, outcome } = entry;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useSharingText();
  const name = useDisplayName()({ phone });

  const detailLines: string[] = [
    t(`location.log.reasons.${reason}`, { dateTime: formatDateTime(sentAt) }),
    t(`location.log.outcomes.${outcome}`),
  ];
  if (lat !== null && lng !== null) {
    detailLines.push(buildMapLink({ lat, lng }));
  }
  const canRetry = isLatestForRecipient && (outcome === 'failed' || outcome === 'denied');
  const retryAction = {
    label: t('common.retry'),
    accessibilityLabel: t('location.log.retryLabel', { name }),
    onPress: () => navigation.navigate('SendLocationPreview', { phone }),
  };
  return (
    <View style={styles.entry}>
      <StatusRow
        tone={OUTCOME_TONES[outcome]}
        title={name}
        detail={detailLines.join('\n')}
        action={canRetry ? retryAction : undefined}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  entry: { paddingTop: SPACING.gap },
});
