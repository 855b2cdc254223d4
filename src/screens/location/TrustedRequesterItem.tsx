import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { ButtonRow } from '../../components/ButtonRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { useDialogs } from '../../hooks/useDialogs';
import { useRegion } from '../../hooks/useRegion';
import { useCommit } from '../../hooks/useSave';
import { useStoredData } from '../../hooks/useStoredData';
import {
  removeTrustedRequester,
  saveTrustedRequester,
} from '../../services/sharing/sharingUpdates';
import type { TrustedRequester } from '../../storage/records/sharing';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import { ControlGroup } from './ControlGroup';
import { useSharingAccess } from './useSharingAccess';
import { useSharingText } from './useSharingText';

export function TrustedRequesterItem({ requester }: { requester: TrustedRequester }) {
  const { id, name, phone, enabled } = requester;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commit = useCommit();
  const { requestConfirmation } = useDialogs();
  const { prepareFeature } = useSharingAccess();
  const { formatDateTime } = useSharingText();
  const region = useRegion();
  const lastRequest = useStoredData(data => data.sharingState.lastRequestByPhone[phone]);
  const supportsIncomingSms = useDeviceStatus(status => status.supportsIncomingSms);

  async function setEnabled(isOn: boolean): Promise<void> {
    await commit(
      saveTrustedRequester({ ...requester, enabled: isOn && (await prepareFeature('request')) }),
    );
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('location.trusted.removeTitle', { name }),
      message: t('location.trusted.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await commit(removeTrustedRequester(id));
    }
  }

  const testStatus = lastRequest
    ? t('location.trusted.lastAsked', { dateTime: formatDateTime(lastRequest.time) })
    : t('location.trusted.notTested');
  return (
    <ControlGroup>
      <SwitchRow
        title={name}
        detail={[formatPhoneNumber(phone, region), testStatus].join('\n')}
        isOn={enabled}
        isDisabled={!enabled && !supportsIncomingSms}
        onChange={setEnabled}
      />
      <ButtonRow>
        {supportsIncomingSms && (
          <BigButton
            label={t('location.trusted.test')}
            accessibilityLabel={t('location.trusted.testLabel', { name })}
            variant={lastRequest ? 'plain' : 'outlined'}
            size="minimum"
            onPress={() => navigation.navigate('RequestTest', { requesterId: id })}
          />
        )}
        <BigButton
          label={t('common.remove')}
          accessibilityLabel={t('location.trusted.removeLabel', { name })}
          size="minimum"
          onPress={confirmRemoval}
        />
      </ButtonRow>
    </ControlGroup>
  );
}
