import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackKey } from '../hooks/useBackKey';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { BigButton } from './BigButton';
import { ButtonRow } from './ButtonRow';
import { ScreenLayout } from './ScreenLayout';

export interface ScreenControlProps {
  /** Buttons pinned above the bottom bar. They are hidden while the keyboard is open. */
  actions?: ReactNode;
  /** A button beside Back, such as Save. It stays visible above the keyboard. */
  barAction?: ReactNode;
  /** Replaces the navigation of the Back button and key, for a step within a screen. */
  onBack?(): void;
}

/** A screen with the bottom bar. Most screens use `Screen` or `SearchScreen` instead. */
export function ScreenFrame({
  children,
  actions,
  barAction,
  onBack,
}: ScreenControlProps & { children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isKeyboardOpen = useKeyboardHeight() > 0;

  const controls = (
    <>
      {!isKeyboardOpen && actions}
      <ButtonRow>
        <BigButton
          label={t('common.back')}
          icon="arrow-left"
          onPress={onBack ?? navigation.goBack}
        />
        {barAction}
      </ButtonRow>
      {onBack && <BackKeyOverride onBack={onBack} />}
    </>
  );
  return <ScreenLayout controls={controls}>{children}</ScreenLayout>;
}

/** A separate component, so that a focus change does not render the whole frame. */
function BackKeyOverride({ onBack }: { onBack(): void }) {
  useBackKey(useIsFocused() ? onBack : undefined);
  return null;
}
