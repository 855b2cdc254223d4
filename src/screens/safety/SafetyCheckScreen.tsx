import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { NavigationRow } from '../../components/NavigationRow';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { StatusRow } from '../../components/StatusRow';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDisplayName } from '../../hooks/useDisplayName';
import { useRemedies } from '../../hooks/useRemedies';
import { useSafetyContext } from '../../hooks/useSafetyContext';
import { useServices } from '../../hooks/useServices';
import { listFindings, type Finding } from '../../services/safety/findings';
import { listPassedChecks, type CheckName } from '../../services/safety/passedChecks';
import { canSendTestSos } from '../../services/safety/testSosPlan';
import { FindingRow } from './FindingRow';
import { formatSimLabel } from './simLabel';

export function SafetyCheckScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { deviceStatus } = useServices();
  const getDisplayName = useDisplayName();
  const remedies = useRemedies();
  const context = useSafetyContext();
  const { data, status, reachableRecipients } = context;

  const findings = listFindings(context);
  const problems = findings.filter(finding => finding.severity !== 'advice');
  const advice = findings.filter(finding => finding.severity === 'advice');
  const summary =
    problems.length > 0
      ? t('safety.problemCount', { count: problems.length })
      : t('safety.noProblems');
  const selectedSim = status.simCards.find(
    simCard => simCard.subscriptionId === data.settings.simSubscriptionId,
  );

  useAnnouncement(isFocused ? summary : null);
  useFocusEffect(
    useCallback(() => {
      deviceStatus.refresh();
    }, [deviceStatus]),
  );

  function renderFinding(finding: Finding) {
    return <FindingRow key={finding.name} finding={finding} onFix={remedies[finding.name]} />;
  }

  function renderPassedCheck(name: CheckName) {
    const detail =
      name === 'recipients'
        ? reachableRecipients.map(getDisplayName).join(', ')
        : t(`safety.passedDetails.${name}`);
    return (
      <StatusRow key={name} tone="success" title={t(`safety.passed.${name}`)} detail={detail} />
    );
  }

  const actions = canSendTestSos(context) && (
    <BigButton
      label={t('safety.sendTestSos')}
      icon="send"
      variant="outlined"
      onPress={() => navigation.navigate('TestSos')}
    />
  );
  return (
    <Screen title={t('safety.title')} subtitle={summary} actions={actions}>
      {problems.map(renderFinding)}
      {status.simCards.length > 1 && (
        <NavigationRow
          title={t('safety.sim.label')}
          detail={selectedSim ? formatSimLabel(t, selectedSim) : t('safety.sim.automatic')}
          icon="sim"
          onPress={() => navigation.navigate('SimChoice')}
        />
      )}
      {listPassedChecks(context).map(renderPassedCheck)}
      {advice.length > 0 && <SectionHeading>{t('safety.adviceHeading')}</SectionHeading>}
      {advice.map(renderFinding)}
    </Screen>
  );
}
