export function TriggersPane() {
  return null;
}
