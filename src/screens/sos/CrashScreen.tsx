export function CrashScreen(_props: { onRestart(): void }) {
  return null;
}
