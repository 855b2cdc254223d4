import { Icon } from './Icon';
import { PressableRow } from './PressableRow';
import type { PressTargetProps } from './PressTarget';
import { joinRowLabel, RowText } from './RowText';

interface RadioRowProps extends Pick<PressTargetProps, 'onPress' | 'style'> {
  title: string;
  detail?: string;
  isChecked: boolean;
}

export function RadioRow({ title, detail, isChecked, ...pressProps }: RadioRowProps) {
  return (
    <PressableRow
      {...pressProps}
      role="radio"
      label={joinRowLabel(title, detail)}
      isChecked={isChecked}
    >
      <Icon
        name={isChecked ? 'check-circle' : 'circle-outline'}
        color={isChecked ? 'accentText' : 'text'}
      />
      <RowText title={title} detail={detail} />
    </PressableRow>
  );
}
