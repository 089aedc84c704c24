import { isShareLink } from '@/core/logic/shareLink';

/** What was shared comes through the inbox, so its link leaves the open screen where it is. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!isShareLink(path)) return path;
  return initial ? '/' : null;
}
