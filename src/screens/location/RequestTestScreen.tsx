import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberedSteps } from '../../components/NumberedSteps';
import { Paragraph } from '../../components/Paragraph';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { useStoredData } from '../../hooks/useStoredData';
import type { ScreenProps } from '../navigation/RouteDefinition';
import { RequestTestProgress } from './RequestTestProgress';
import { RequestTestResult } from './RequestTestResult';
import type { LocationRouteParams } from './routes';
import { SharingWarning } from './SharingWarning';

const RCS_STEP_NAMES = ['openMessages', 'openSettings', 'turnOff'] as const;

export function RequestTestScreen({ route }: ScreenProps<LocationRouteParams['RequestTest']>) {
  const { t } = useTranslation();
  const keyword = useStoredData(data => data.settings.keyword);
  const requester = useStoredData(data =>
    data.trustedRequesters.find(({ id }) => id === route.params.requesterId),
  );
  const lastRequest = useStoredData(
    data => requester && data.sharingState.lastRequestByPhone[requester.phone],
  );
  const [requestBeforeTest] = useState(lastRequest);
  if (requester === undefined) {
    return <Screen title={t('contacts.action.removedTitle')} />;
  }

  const { name, phone } = requester;
  const hasRequestArrived = lastRequest !== requestBeforeTest;
  return (
    <Screen title={t('location.test.title', { name })}>
      <SharingWarning />
      {hasRequestArrived ? (
        <RequestTestResult phone={phone} />
      ) : (
        <>
          <Paragraph variant="body" color="text">
            {t('location.test.sendStep', { name, keyword })}
          </Paragraph>
          <RequestTestProgress requester={requester} lastRequest={lastRequest} />
          <SectionHeading>{t('location.test.rcsHeading')}</SectionHeading>
          <Paragraph>{t('location.test.rcsExplanation')}</Paragraph>
          <NumberedSteps
            steps={RCS_STEP_NAMES.map(stepName => t(`location.test.rcsSteps.${stepName}`))}
          />
        </>
      )}
    </Screen>
  );
}
