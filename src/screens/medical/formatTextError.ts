import type { TFunction } from 'i18next';
import type { TextError } from '../../services/medical/draftValidation';

export function formatTextError(t: TFunction, error: TextError | undefined): string | undefined {
  switch (error?.code) {
    case 'missing_name':
      return t('medical.editor.missingName');
    case 'too_long':
      return t('medical.editor.tooLong', { count: error.excessCount, maximum: error.maxLength });
    default:
      return undefined;
  }
}
