export function DosesCard() {
  return null;
}
