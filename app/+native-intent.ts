/** A share opens the app by a link that names no screen. What was shared comes through the inbox. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes('://expo-sharing') ? null : path;
}
