import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Delivery } from '@/core/interfaces/Capture';
import type { CaseStatus } from '@/core/models/Case';

export interface Question {
  title: string;
  message: string;
  yes: string;
  /** Null for a dialog that only informs. */
  no?: string | null;
  isDestructive?: boolean;
}

type Answer = 'yes' | 'no' | 'dismissed';

export interface CaseFilter {
  query: string;
  status: CaseStatus | 'all';
}

/** State of the interface alone. Records live in SQLite and are never copied here. */
export interface UiState {
  /** Rises with each committed write and each return to the app, and every query then re-runs. */
  revision: number;
  now: Date;
  isLocked: boolean;
  notice: { text: string } | null;
  question: (Question & { answer(answer: Answer): void }) | null;
  openOverlays: number;
  caseFilter: CaseFilter;
  /** What another app shared, until the user has chosen a case for it. */
  delivery: Delivery | null;

  refresh(): void;
  tick(): void;
  setLocked(isLocked: boolean): void;
  notify(text: string): void;
  dismissNotice(): void;
  ask(question: Question): Promise<Answer>;
  countOverlay(change: 1 | -1): void;
  filterCases(changes: Partial<CaseFilter>): void;
  receive(delivery: Delivery): void;
  clearDelivery(): void;
}

export type AppStore = StoreApi<UiState>;

export function createAppStore(): AppStore {
  return createStore<UiState>()((set, get) => ({
    revision: 0,
    now: new Date(),
    isLocked: true,
    notice: null,
    question: null,
    openOverlays: 0,
    caseFilter: { query: '', status: 'all' },
    delivery: null,

    refresh: () => set({ revision: get().revision + 1, now: new Date() }),
    tick: () => set({ now: new Date() }),
    setLocked: (isLocked) => set({ isLocked }),
    notify: (text) => set({ notice: { text } }),
    dismissNotice: () => set({ notice: null }),
    ask: (question) =>
      new Promise((resolve) => {
        get().question?.answer('dismissed');
        const answer = (given: Answer): void => {
          set({ question: null });
          resolve(given);
        };
        set({ question: { ...question, answer } });
      }),
    countOverlay: (change) => set({ openOverlays: get().openOverlays + change }),
    filterCases: (changes) => set({ caseFilter: { ...get().caseFilter, ...changes } }),
    receive: ({ files, texts }) => {
      const waiting = get().delivery ?? { files: [], texts: [] };
      set({
        delivery: { files: [...waiting.files, ...files], texts: [...waiting.texts, ...texts] },
      });
    },
    clearDelivery: () => set({ delivery: null }),
  }));
}
