import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';

const LINK_PATTERN = /(https:\S+ ?)/;

/** An SMS body, with its link in smaller type. */
export const MessagePreview = memo(function MessagePreviewView({ body }: { body: string }) {
  const { t } = useTranslation();
  const [leadingText = '', link, trailingText] = body.split(LINK_PATTERN);
  return (
    <Card accessible>
      <AppText variant="caption" color="accentText" isBold>
        {t('location.send.messageLabel')}
      </AppText>
      <View testID="message-body">
        <AppText>{leadingText}</AppText>
        {link ? (
          <AppText variant="caption" color="secondaryText">
            {link}
          </AppText>
        ) : null}
        {trailingText ? <AppText>{trailingText}</AppText> : null}
      </View>
    </Card>
  );
});
