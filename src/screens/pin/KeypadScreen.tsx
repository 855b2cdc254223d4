import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Paragraph } from '../../components/Paragraph';
import { PinnedArea } from '../../components/PinnedArea';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SideHeader } from '../../components/SideHeader';
import { useTheme } from '../../hooks/useTheme';

interface KeypadScreenProps {
  title: string;
  note: string;
  children: ReactNode;
}

/** Limits the growth of its text, so that the keypad stays in view at large text sizes. */
export function KeypadScreen({ title, note, children }: KeypadScreenProps) {
  const { isLandscape } = useTheme();
  const header = (
    <>
      <ScreenTitle title={title} />
      <Paragraph variant="caption">{note}</Paragraph>
    </>
  );
  return (
    <Screen actions={isLandscape && <SideHeader>{header}</SideHeader>}>
      <PinnedArea style={styles.content}>
        {!isLandscape && header}
        {children}
      </PinnedArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 0 },
});
