import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ScreenFrame, type ScreenControlProps } from './ScreenFrame';
import { ScreenTitle } from './ScreenTitle';
import { ScrollArea } from './ScrollArea';

interface ScreenProps extends ScreenControlProps {
  /** Omit it only if `children` contain a heading. */
  title?: string;
  subtitle?: string;
  children?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The standard screen: a title and scrolling content above the bottom bar. */
export function Screen({ title, subtitle, children, contentStyle, ...controlProps }: ScreenProps) {
  return (
    <ScreenFrame {...controlProps}>
      <ScrollArea contentStyle={contentStyle}>
        {title !== undefined && <ScreenTitle title={title} subtitle={subtitle} />}
        {children}
      </ScrollArea>
    </ScreenFrame>
  );
}
