import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../constants/palettes';
import { AppText } from './AppText';

interface RowTextProps {
  title: string;
  detail?: string;
  detailColor?: ColorName;
}

export function joinRowLabel(title: string, detail: string | undefined): string {
  return detail === undefined ? title : `${title}, ${detail}`;
}

/** The title and optional detail of a row. It takes the row's remaining width. */
export const RowText = memo(function RowTextView({
  title,
  detail,
  detailColor = 'secondaryText',
}: RowTextProps) {
  return (
    <View style={styles.container}>
      <AppText isBold>{title}</AppText>
      {detail !== undefined && (
        <AppText variant="label" color={detailColor}>
          {detail}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1, minWidth: 0 },
});
