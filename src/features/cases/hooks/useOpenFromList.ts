import { router, usePathname, type Href } from 'expo-router';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { routes } from '@/navigation/routes';

/** Beside the list, a screen takes the place of the one that is open and does not pile on it. */
export function useOpenFromList(): (href: Href) => void {
  const { isSplit } = useWindowLayout();
  const pathname = usePathname();

  return (href) => {
    const target = typeof href === 'string' ? href : href.pathname;
    if (pathname.startsWith(target)) return;
    if (isSplit && pathname !== routes.cases) router.replace(href);
    else router.navigate(href);
  };
}
