import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { PressableRow } from '../../components/PressableRow';
import { joinRowLabel, RowText } from '../../components/RowText';
import { SPACING } from '../../constants/theme';
import { useContactActions } from '../../hooks/useContactActions';
import { createStyleHook } from '../../hooks/useTheme';

interface CallRowProps {
  name: string;
  detail?: string;
  phone: string;
  /** Keeps the accessible name unique when the doctor is also an emergency contact. */
  isDoctor: boolean;
}

export const CallRow = memo(function CallRowView({ name, detail, phone, isDoctor }: CallRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { callNumber } = useContactActions();
  const title = t('medical.call', { name });
  const label = joinRowLabel(title, detail);
  return (
    <PressableRow
      label={isDoctor ? joinRowLabel(label, t('medical.sections.doctor')) : label}
      onPress={() => callNumber(phone)}
      style={styles.row}
    >
      <Icon name="phone" color="accentText" />
      <RowText title={title} detail={detail} />
    </PressableRow>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  row: { marginTop: SPACING.tiny, marginHorizontal: -SPACING.gap, borderColor: colors.accentText },
}));
