/** Returns "Name (copy)", or "Name (copy 2)" and so on when that is taken. */
export function buildCopyName(name: string, takenNames: readonly string[]): string {
  const baseName = name.replace(/ \(copy(?: \d+)?\)$/, '');
  let candidate = `${baseName} (copy)`;
  for (let copyNumber = 2; takenNames.includes(candidate); copyNumber += 1) {
    candidate = `${baseName} (copy ${copyNumber})`;
  }
  return candidate;
}
