import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Paragraph } from '../../components/Paragraph';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { LICENSES } from '../../constants/licenses';
import { TextCard } from './TextCard';

export function LicensesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.licenses.title')} subtitle={t('settings.licenses.introduction')}>
      {LICENSES.map(({ name, works, notice }) => (
        <Fragment key={name}>
          <SectionHeading>{name}</SectionHeading>
          {Object.entries(works).map(([work, copyrightHolder]) => (
            <TextCard key={work} title={work} text={`© ${copyrightHolder}`} />
          ))}
          <Paragraph variant="caption">{notice}</Paragraph>
        </Fragment>
      ))}
    </Screen>
  );
}
