export function RescueDoseButton() {
  return null;
}
