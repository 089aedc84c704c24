import { useState } from 'react';

export interface Disclosure {
  isOpen: boolean;
  open(): void;
  close(): void;
}

/** Whether a sheet or a picker is showing. */
export function useDisclosure(startsOpen: boolean = false): Disclosure {
  const [isOpen, setOpen] = useState(startsOpen);
  return { isOpen, open: () => setOpen(true), close: () => setOpen(false) };
}
