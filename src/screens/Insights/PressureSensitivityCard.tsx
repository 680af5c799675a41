export function PressureSensitivityCard() {
  return null;
}
