import { useTranslation } from 'react-i18next';
import { Paragraph } from '../../components/Paragraph';
import { ProgressRow } from '../../components/ProgressRow';
import { StatusRow, type StatusTone } from '../../components/StatusRow';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStoredData } from '../../hooks/useStoredData';
import type { LocationSend } from '../../storage/records/locationSend';

const OUTCOME_TONES: Record<LocationSend['outcome'], StatusTone> = {
  pending: 'pending',
  sent: 'success',
  no_fix: 'warning',
  unconfirmed: 'warning',
  failed: 'error',
  denied: 'error',
};

/** Follows the reply to a request that has arrived from `phone`. */
export function RequestTestResult({ phone }: { phone: string }) {
  const { t } = useTranslation();

  function isReply({ to, reason }: Pick<LocationSend, 'to' | 'reason'>): boolean {
    return to === phone && reason === 'request';
  }

  const isLocating = useStoredData(data => data.sharingState.pendingSends.some(isReply));
  const loggedOutcome = useStoredData(data => data.locationSends.find(isReply)?.outcome);
  const outcome = isLocating ? 'pending' : (loggedOutcome ?? 'failed');
  const outcomeText = t(`location.log.outcomes.${outcome}`);
  useAnnouncement(outcome === 'pending' ? t('location.test.arrived') : outcomeText);

  return (
    <>
      <StatusRow tone="success" title={t('location.test.arrived')} />
      {outcome === 'pending' ? (
        <ProgressRow title={t('location.test.replying')} />
      ) : (
        <StatusRow
          tone={OUTCOME_TONES[outcome]}
          title={t('location.test.reply')}
          detail={outcomeText}
        />
      )}
      {outcome === 'sent' && <Paragraph>{t('location.test.checkStep')}</Paragraph>}
    </>
  );
}
