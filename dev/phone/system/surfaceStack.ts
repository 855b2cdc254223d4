import type { Prompt, PromptAnswer, PromptKind, Surface } from '../Surface';
import type { Kernel } from './kernel';
import type { ProcessManager } from './processManager';

/** These are not activities, so the app stays resumed behind them. */
const NON_PAUSING_KINDS: Surface['kind'][] = ['notificationShade', 'datePicker', 'timePicker'];

export interface SurfaceStack {
  getTopSurface(): Surface | null;
  /** Puts `surface` on top, in place of any other of its kind. */
  showSurface(surface: Surface): void;
  /** Closed prompts are answered with `null`. The app's activity starts if nothing covers it. */
  replaceSurfaces(surfaces: Surface[]): void;
  closeSurfaces(...kinds: Surface['kind'][]): void;
  /** Resolves the result of `handleAnswer`, which runs before the app resumes. */
  showPrompt<Kind extends PromptKind, Result>(
    prompt: Prompt & { kind: Kind },
    handleAnswer: (answer: PromptAnswer<Kind>) => Result,
  ): Promise<Result>;
  /** Answers the open prompt of `kind`, or else the next one that opens. */
  answerPrompt<Kind extends PromptKind>(kind: Kind, answer: PromptAnswer<Kind>): void;
}

export function createSurfaceStack(
  { runtime, getProcess }: Kernel,
  processes: ProcessManager,
): SurfaceStack {
  const answerHandlers = new Map<Surface, (answer: unknown) => void>();
  const queuedAnswers = new Map<PromptKind, unknown[]>();

  function getSurfaces(): Surface[] {
    return runtime.getState().surfaces;
  }

  function deliverAnswer(surface: Surface, answer: unknown): void {
    const handleAnswer = answerHandlers.get(surface);
    answerHandlers.delete(surface);
    handleAnswer?.(answer);
  }

  function updateActivity(): void {
    const isForeground = getSurfaces().every(({ kind }) => NON_PAUSING_KINDS.includes(kind));
    if (isForeground === runtime.getState().isForeground) {
      return;
    }
    processes.ensureRunning();
    runtime.setState({ hasActivity: true, isForeground });
    getProcess()?.foregroundChange.emit(isForeground);
  }

  function replaceSurfaces(surfaces: Surface[]): void {
    const closedSurfaces = getSurfaces().filter(surface => !surfaces.includes(surface));
    runtime.setState({ surfaces });
    closedSurfaces.forEach(surface => deliverAnswer(surface, null));
    updateActivity();
  }

  function showSurface(surface: Surface): void {
    replaceSurfaces([...getSurfaces().filter(({ kind }) => kind !== surface.kind), surface]);
  }

  function closePrompt(prompt: Surface, answer: unknown): void {
    deliverAnswer(prompt, answer);
    replaceSurfaces(getSurfaces().filter(surface => surface !== prompt));
  }

  return {
    getTopSurface: () => getSurfaces().at(-1) ?? null,
    showSurface,
    replaceSurfaces,
    closeSurfaces(...kinds) {
      replaceSurfaces(getSurfaces().filter(({ kind }) => !kinds.includes(kind)));
    },
    showPrompt: (prompt, handleAnswer) =>
      new Promise(resolve => {
        type Answer = Parameters<typeof handleAnswer>[0];
        answerHandlers.set(prompt, answer => resolve(handleAnswer(answer as Answer)));
        showSurface(prompt);
        const queuedAnswer = queuedAnswers.get(prompt.kind)?.shift();
        if (queuedAnswer !== undefined) {
          Promise.resolve().then(() => closePrompt(prompt, queuedAnswer));
        }
      }),
    answerPrompt(kind, answer) {
      const prompt = getSurfaces().find(surface => surface.kind === kind);
      if (prompt === undefined) {
        queuedAnswers.set(kind, [...(queuedAnswers.get(kind) ?? []), answer]);
      } else {
        closePrompt(prompt, answer);
      }
    },
  };
}
