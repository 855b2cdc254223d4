import { useTranslation } from 'react-i18next';
import { StatusRow } from '../../components/StatusRow';
import { SwitchRow } from '../../components/SwitchRow';
import { MAX_SOS_RECIPIENTS } from '../../constants/limits';
import type { SosMembership } from '../../services/contacts/sosMembership';

interface SosSwitchProps {
  membership: SosMembership;
  /** `null` shows the stored membership. */
  value: boolean | null;
  onChange(isSosRecipient: boolean): void;
}

/** Makes the contact an SOS recipient, or explains why that is not possible. */
export function SosSwitch({ membership, value, onChange }: SosSwitchProps) {
  const { t } = useTranslation();
  const title = t('contacts.editor.sos');
  if (membership === 'full' || membership === 'duplicate') {
    const detail = t(`contacts.sosConflicts.${membership}`, { limit: MAX_SOS_RECIPIENTS });
    return <StatusRow tone="info" title={title} detail={detail} />;
  }
  return <SwitchRow title={title} isOn={value ?? membership === 'member'} onChange={onChange} />;
}
