export function StatusPills() {
  return null;
}
