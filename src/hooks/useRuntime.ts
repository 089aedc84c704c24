import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/core/operations/Services';
import type { AppStore, UiState } from '@/store/appStore';

export interface Runtime {
  services: Services;
  store: AppStore;
}

export const RuntimeContext = createContext<Runtime | null>(null);

function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('This component must be rendered inside AppShell.');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useUi<Slice>(select: (state: UiState) => Slice): Slice {
  return useStore(useRuntime().store, select);
}

/** The time, for labels that change as it passes. */
export function useNow(): Date {
  return useUi((state) => state.now);
}
