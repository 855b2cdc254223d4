import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';

interface FieldLabelProps {
  label: string;
  hint?: string;
}

export const FieldLabel = memo(function FieldLabelView({ label, hint }: FieldLabelProps) {
  return (
    <View style={styles.container}>
      <AppText variant="label" isBold>
        {label}
      </AppText>
      {hint !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.gap, paddingTop: SPACING.gap },
});
