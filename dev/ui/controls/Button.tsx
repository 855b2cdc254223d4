import { Glyph, type GlyphName } from './Glyph';

interface ButtonProps {
  label: string;
  icon?: GlyphName;
  /** `icon` hides the label from sight. */
  variant?: 'regular' | 'primary' | 'danger' | 'icon';
  isDisabled?: boolean;
  /** Without it, the button submits its form. */
  onClick?(): void;
}

export function Button({ label, icon, variant = 'regular', isDisabled, onClick }: ButtonProps) {
  const isLabelHidden = variant === 'icon';
  return (
    <button
      type={onClick === undefined ? 'submit' : 'button'}
      className={`button ${variant}`}
      aria-label={isLabelHidden ? label : undefined}
      disabled={isDisabled}
      onClick={() => onClick?.()}
    >
      {icon && <Glyph name={icon} />}
      {!isLabelHidden && label}
    </button>
  );
}
