import { memo } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';

interface TextCardProps {
  title: string;
  text: string;
}

export const TextCard = memo(function TextCardView({ title, text }: TextCardProps) {
  return (
    <Card>
      <AppText isHeading>{title}</AppText>
      <AppText variant="label" color="secondaryText">
        {text}
      </AppText>
    </Card>
  );
});
