import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { RowText } from '../../components/RowText';
import { SPACING } from '../../constants/theme';
import { useStoredData } from '../../hooks/useStoredData';
import type { SharingRecipient } from '../../services/sharing/sharingRecipients';
import { useSharingText } from './useSharingText';

interface Occasion {
  icon: IconName;
  text: string;
}

/** One person, each occasion on which they get the position, and when they last did. */
export function SharingRecipientCard({ recipient }: { recipient: SharingRecipient }) {
  const { t } = useTranslation();
  const { formatDateTime, formatTiming } = useSharingText();
  const lastSend = useStoredData(data =>
    data.locationSends.find(({ to, outcome }) => to === recipient.phone && outcome === 'sent'),
  );

  const occasions = recipient.schedules.map((schedule): Occasion => ({
    icon: 'calendar-clock',
    text: formatTiming(schedule),
  }));
  if (recipient.canRequest) {
    occasions.unshift({ icon: 'account-question', text: t('location.status.canRequest') });
  }
  if (recipient.receivesLowBatteryAlert) {
    occasions.push({
      icon: 'battery-alert-variant-outline',
      text: t('location.status.lowBattery'),
    });
  }

  return (
    <Card accessible style={styles.card}>
      <View style={styles.row}>
        <Avatar photoUri={recipient.photoUri} />
        <RowText
          title={recipient.name}
          detail={
            lastSend &&
            t('location.schedules.lastSent', { dateTime: formatDateTime(lastSend.sentAt) })
          }
        />
      </View>
      {occasions.map(({ icon, text }, index) => (
        <View key={index} style={styles.row}>
          <Icon name={icon} size={28} color="accentText" />
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap, paddingHorizontal: SPACING.small },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  text: { flex: 1 },
});
