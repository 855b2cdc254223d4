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

interface SharingTrigger {
  icon: IconName;
  text: string;
}

/** One recipient, each trigger that sends them the position, and the time of the last send. */
export function SharingRecipientCard({ recipient }: { recipient: SharingRecipient }) {
  const { t } = useTranslation();
  const { formatDateTime, formatTiming } = useSharingText();
  const lastSend = useStoredData(data =>
    data.locationSends.find(({ to, outcome }) => to === recipient.phone && outcome === 'sent'),
  );

  const triggers = recipient.schedules.map((schedule): SharingTrigger => ({
    icon: 'calendar-clock',
    text: formatTiming(schedule),
  }));
  if (recipient.canRequest) {
    triggers.unshift({ icon: 'account-question', text: t('location.status.canRequest') });
  }
  if (recipient.receivesLowBatteryAlert) {
    triggers.push({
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
      {triggers.map(({ icon, text }, index) => (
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
