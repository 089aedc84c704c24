/** A share from another app opens this one by a link that names no screen. */
export function isShareLink(url: string): boolean {
  return url.includes('://expo-sharing');
}
