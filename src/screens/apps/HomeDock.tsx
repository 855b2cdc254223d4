import { memo } from 'react';
import { useTheme } from '../../hooks/useTheme';
import { Dock } from './Dock';
import { useLaunchApp } from './useLaunchApp';

export const HomeDock = memo(function HomeDockView() {
  const { fullContentWidth } = useTheme();
  const launchApp = useLaunchApp();
  return <Dock width={fullContentWidth} onAppPress={launchApp} />;
});
