import { createContext, useCallback, useState } from 'react';
import type { DataUpdate } from '../storage/store';
import type { ValidationResult } from '../utils/validation';
import { useCloseScreen } from './useCloseScreen';
import { useDiscardGuard } from './useDiscardGuard';
import { useCommit } from './useSave';

interface FormOptions<Draft, Values, Errors> {
  /** Called once, on mount. */
  createDraft(): Draft;
  validateDraft(draft: Draft): ValidationResult<Values, Errors>;
  onSubmit(values: Values): unknown;
  /** Defaults to comparing the JSON of both drafts. */
  hasDraftChanged?(draft: Draft, initialDraft: Draft): boolean;
  /** By default, an edit clears the error that has its field's name until the next submit. */
  revalidatesOnEdit?: boolean;
}

/** The enclosing form's `failedValidationCount`. Each increment presents its errors again. */
export const FailedValidationCountContext = createContext(0);

function hasJsonChanged(draft: unknown, initialDraft: unknown): boolean {
  return JSON.stringify(draft) !== JSON.stringify(initialDraft);
}

/** Holds a form's draft and errors, and guards unsaved changes. Render it with `FormScreen`. */
export function useForm<Draft extends object, Values, Errors extends object>({
  createDraft,
  validateDraft,
  onSubmit,
  hasDraftChanged = hasJsonChanged,
  revalidatesOnEdit = false,
}: FormOptions<Draft, Values, Errors>) {
  const commit = useCommit();
  const closeScreen = useCloseScreen();
  const [initialDraft] = useState(createDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [errors, setErrors] = useState<Partial<Errors>>({});
  const [failedValidationCount, setFailedValidationCount] = useState(0);
  const discardGuard = useDiscardGuard(hasDraftChanged(draft, initialDraft));

  const updateDraft = useCallback((changes: Partial<Draft>) => {
    setDraft(current => ({ ...current, ...changes }));
    setErrors(current => {
      const entries = Object.entries(current).filter(([fieldName]) => !(fieldName in changes));
      return Object.fromEntries(entries) as Partial<Errors>;
    });
  }, []);

  function validateAndShowErrors(candidate: Draft): ValidationResult<Values, Errors> {
    const result = validateDraft(candidate);
    setErrors(result.isValid ? {} : result.errors);
    if (!result.isValid) {
      setFailedValidationCount(count => count + 1);
    }
    return result;
  }

  async function submitDraft(): Promise<void> {
    const result = validateAndShowErrors(draft);
    if (result.isValid) {
      await onSubmit(result.values);
    }
  }

  /** A failed commit is shown, and the screen keeps its draft. */
  async function commitAndClose(update: DataUpdate): Promise<void> {
    // The draft can be discarded while `onSubmit` awaits a permission.
    if (!discardGuard.isDiscarded() && (await commit(update))) {
      discardGuard.disable();
      closeScreen();
    }
  }

  function getVisibleErrors(): Partial<Errors> {
    if (!revalidatesOnEdit || failedValidationCount === 0) {
      return errors;
    }
    const result = validateDraft(draft);
    return result.isValid ? {} : result.errors;
  }

  return {
    draft,
    errors: getVisibleErrors(),
    failedValidationCount,
    setDraft,
    updateDraft,
    validateAndShowErrors,
    submitDraft,
    commitAndClose,
    disableDiscardGuard: discardGuard.disable,
  };
}
