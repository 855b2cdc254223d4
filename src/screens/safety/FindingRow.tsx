import { useTranslation } from 'react-i18next';
import { StatusRow, type StatusTone } from '../../components/StatusRow';
import type { Finding } from '../../services/safety/findings';
import type { Severity } from '../../services/safety/impacts';

const SEVERITY_TONES: Record<Severity, StatusTone> = {
  blocking: 'error',
  warning: 'warning',
  advice: 'info',
};

interface FindingRowProps {
  finding: Finding;
  onFix(): unknown;
}

export function FindingRow({ finding, onFix }: FindingRowProps) {
  const { t } = useTranslation();
  const title = t(`safety.findings.${finding.name}`);
  // The app cannot read a vendor's battery manager, so that row never clears.
  const actionName = finding.name === 'batteryManager' ? 'showSteps' : 'fix';
  return (
    <StatusRow
      tone={SEVERITY_TONES[finding.severity]}
      title={title}
      detail={t(`safety.impacts.${finding.impact}`)}
      action={{
        label: t(`safety.${actionName}`),
        accessibilityLabel: t(`safety.${actionName}Label`, { finding: title }),
        onPress: onFix,
      }}
    />
  );
}
