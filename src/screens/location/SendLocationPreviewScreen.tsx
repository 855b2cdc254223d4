import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { BigButton } from '../../components/BigButton';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { ProgressRow } from '../../components/ProgressRow';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SPACING } from '../../constants/theme';
import { useDisplayName } from '../../hooks/useDisplayName';
import { useStoredData } from '../../hooks/useStoredData';
import { MANUAL_NOTES, type ManualNote } from '../../services/sharing/locationMessages';
import type { ScreenProps } from '../navigation/RouteDefinition';
import { ManualSendStatusRow } from './ManualSendStatusRow';
import { MessagePreview } from './MessagePreview';
import { MissingFixRow } from './MissingFixRow';
import type { LocationRouteParams } from './routes';
import { ScrollTarget } from './ScrollTarget';
import { useManualSend } from './useManualSend';

export function SendLocationPreviewScreen({
  route,
}: ScreenProps<LocationRouteParams['SendLocationPreview']>) {
  const { phone, contactId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useDisplayName()({ phone, contactId });
  const contact = useStoredData(data => data.contacts.find(({ id }) => id === contactId));
  const [note, setNote] = useState<ManualNote>('none');
  const { status, body, isLocating, hasFix, restartSearch, sendMessage } = useManualSend(
    phone,
    note,
  );
  const isIdle = status.outcome === 'idle';
  const isPending = status.outcome === 'pending';

  function getSendLabel(): string {
    if (!isIdle && !isPending) {
      return t('common.retry');
    }
    return hasFix || isLocating ? t('location.send.send') : t('location.send.sendWithoutLocation');
  }

  const action =
    status.outcome === 'sent' ? (
      <BigButton
        label={t('common.done')}
        icon="check"
        variant="primary"
        onPress={() => navigation.dispatch(StackActions.popToTop())}
      />
    ) : (
      <BigButton
        label={getSendLabel()}
        icon="send"
        variant={hasFix || isLocating ? 'primary' : 'plain'}
        isDisabled={isLocating || isPending}
        onPress={sendMessage}
      />
    );

  return (
    <Screen actions={action}>
      <View style={styles.header}>
        {contact && <Avatar photoUri={contact.photoUri} />}
        <View style={styles.title}>
          <ScreenTitle title={t('location.send.previewTitle', { name })} />
        </View>
      </View>
      <ScrollTarget scrollKey={isIdle ? null : status.outcome}>
        <ManualSendStatusRow status={status} name={name} />
      </ScrollTarget>
      {isIdle && !isLocating && !hasFix && <MissingFixRow onRetry={restartSearch} />}
      {isLocating ? (
        <ProgressRow
          title={t('location.send.locating')}
          detail={t('location.send.locatingDetail')}
        />
      ) : (
        <MessagePreview body={body} />
      )}
      {isIdle && !isLocating && (
        <ChoiceGroup
          label={t('location.send.noteLabel')}
          choices={MANUAL_NOTES.map(value => ({ value, label: t(`location.send.notes.${value}`) }))}
          value={note}
          onChange={setNote}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  title: { flex: 1 },
});
