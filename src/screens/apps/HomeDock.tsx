export function HomeDock() {
  return null;
}
