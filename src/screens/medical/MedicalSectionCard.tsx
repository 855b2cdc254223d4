import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SPACING } from '../../constants/theme';
import { createStyleHook } from '../../hooks/useTheme';
import type { MedicalSection, MedicalSectionId } from '../../services/medical/medicalSections';
import { CallRow } from './CallRow';

/** These hold sentences, which are easier to read in regular weight. */
const PROSE_SECTION_IDS: MedicalSectionId[] = [
  'damageWarning',
  'advanceDirective',
  'notes',
  'homeAddress',
];

/** Prevents a line break between a final amount and its unit, as in "100 µg". */
function joinAmountAndUnit(text: string): string {
  return text.replace(/(\d) (\S{1,6})$/, '$1\u00a0$2');
}

export const MedicalSectionCard = memo(function MedicalSectionCardView({
  section: { id, heading, entries, isAlert },
}: {
  section: MedicalSection;
}) {
  const styles = useStyles();
  const isProse = PROSE_SECTION_IDS.includes(id);
  return (
    <Card highlightColor={isAlert ? 'errorText' : undefined}>
      <AppText
        variant="label"
        color={isAlert ? 'errorText' : 'secondaryText'}
        isHeading
        isBold={isAlert}
      >
        {heading}
      </AppText>
      {entries.map(({ text, detail, phone, isPlaceholder }, index) =>
        phone === undefined ? (
          <View key={index} accessible style={index > 0 && styles.dividedEntry}>
            <AppText
              variant={isProse ? 'body' : 'button'}
              color={isPlaceholder ? 'secondaryText' : 'text'}
              isBold={!isProse && !isPlaceholder}
            >
              {id === 'medications' ? joinAmountAndUnit(text) : text}
            </AppText>
            {detail !== undefined && <AppText>{detail}</AppText>}
          </View>
        ) : (
          <CallRow
            key={index}
            name={text}
            detail={detail}
            phone={phone}
            isDoctor={id === 'doctor'}
          />
        ),
      )}
    </Card>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  // The divider shows where an entry that wraps ends.
  dividedEntry: {
    paddingTop: SPACING.tiny,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.track,
  },
}));
