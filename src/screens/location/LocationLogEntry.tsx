import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BigButton } from '../../components/BigButton';
import { Card } from '../../components/Card';
import type { ColorName } from '../../constants/palettes';
import { SPACING } from '../../constants/theme';
import { useDisplayName } from '../../hooks/useDisplayName';
import type { LocationSend } from '../../storage/records/locationSend';
import { buildMapLink } from '../../utils/mapLink';
import { useSharingText } from './useSharingText';

const OUTCOME_COLORS: Record<LocationSend['outcome'], ColorName> = {
  pending: 'secondaryText',
  sent: 'accentText',
  no_fix: 'warningText',
  unconfirmed: 'warningText',
  failed: 'errorText',
  denied: 'errorText',
};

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
  const canRetry = isLatestForRecipient && (outcome === 'failed' || outcome === 'denied');

  return (
    <Card style={styles.entry}>
      <View accessible>
        <AppText isBold>{name}</AppText>
        <AppText variant="label">
          {t(`location.log.reasons.${reason}`, { dateTime: formatDateTime(sentAt) })}
        </AppText>
        <AppText variant="label" color={OUTCOME_COLORS[outcome]} isBold>
          {t(`location.log.outcomes.${outcome}`)}
        </AppText>
        {lat !== null && lng !== null && (
          <AppText variant="caption" color="secondaryText">
            {buildMapLink({ lat, lng })}
          </AppText>
        )}
      </View>
      {canRetry && (
        <BigButton
          label={t('common.retry')}
          accessibilityLabel={t('location.log.retryLabel', { name })}
          variant="outlined"
          size="minimum"
          onPress={() => navigation.navigate('SendLocationPreview', { phone })}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  entry: { marginTop: SPACING.gap, gap: SPACING.gap },
});
