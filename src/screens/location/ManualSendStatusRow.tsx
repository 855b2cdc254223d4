import { useTranslation } from 'react-i18next';
import { ProgressRow } from '../../components/ProgressRow';
import { joinRowLabel } from '../../components/RowText';
import { StatusRow, type StatusTone } from '../../components/StatusRow';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ManualSendStatus } from './useManualSend';

interface ManualSendStatusRowProps {
  status: ManualSendStatus;
  name: string;
}

export function ManualSendStatusRow({ status, name }: ManualSendStatusRowProps) {
  const { t } = useTranslation();

  function describeResult(): { tone: StatusTone; title: string; detail?: string } | null {
    switch (status.outcome) {
      case 'sent':
        return { tone: 'success', title: t('location.send.sent', { name }) };
      case 'unconfirmed':
        return {
          tone: 'warning',
          title: t('location.send.unconfirmed'),
          detail: t('location.send.unconfirmedDetail'),
        };
      case 'failed':
        return {
          tone: 'error',
          title: t('location.send.failed'),
          detail: t(`location.send.failures.${status.reason}`),
        };
      default:
        return null;
    }
  }

  const result = describeResult();
  useAnnouncement(result && joinRowLabel(result.title, result.detail));
  return result === null ? (
    <ProgressRow title={t('location.send.sending')} />
  ) : (
    <StatusRow {...result} isHighlighted />
  );
}
