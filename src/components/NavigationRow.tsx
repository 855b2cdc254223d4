import { memo, type ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { PressableRow } from './PressableRow';
import { joinRowLabel, RowText } from './RowText';

interface NavigationRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** A photo or other image, instead of `icon`. */
  leading?: ReactNode;
  onPress(): unknown;
}

/** A row that opens another screen or a picker. */
export const NavigationRow = memo(function NavigationRowView({
  title,
  detail,
  icon,
  leading,
  onPress,
}: NavigationRowProps) {
  return (
    <PressableRow label={joinRowLabel(title, detail)} onPress={onPress}>
      {icon ? <Icon name={icon} color="accentText" /> : leading}
      <RowText title={title} detail={detail} />
      <Icon name="chevron-right" size={28} color="secondaryText" />
    </PressableRow>
  );
});
