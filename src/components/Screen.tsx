import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { Paragraph } from './Paragraph';
import { ScreenFrame, type ScreenControlProps } from './ScreenFrame';
import { ScreenTitle } from './ScreenTitle';
import { ScrollArea } from './ScrollArea';
import { SideTitle } from './SideTitle';

interface ScreenProps extends ScreenControlProps {
  /** Omit it only if `children` contain a heading. */
  title?: string;
  subtitle?: string;
  children?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The standard screen: a title and scrolling content above the bottom bar. */
export function Screen({
  title,
  subtitle,
  children,
  contentStyle,
  actions,
  ...controlProps
}: ScreenProps) {
  const hasSideTitle = useTheme().isLandscape && title !== undefined && !actions;
  const sideTitle = hasSideTitle && <SideTitle title={title} />;
  return (
    <ScreenFrame {...controlProps} actions={actions || sideTitle}>
      <ScrollArea contentStyle={contentStyle}>
        {!hasSideTitle && title !== undefined && <ScreenTitle title={title} subtitle={subtitle} />}
        {hasSideTitle && subtitle !== undefined && <Paragraph variant="body">{subtitle}</Paragraph>}
        {children}
      </ScrollArea>
    </ScreenFrame>
  );
}
