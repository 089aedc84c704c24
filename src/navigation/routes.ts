import { router, type Href } from 'expo-router';

import type { TemplateId } from '@/core/models/Message';
import type { ProofItem } from '@/core/models/ProofLink';

function inCase(id: string, screen: string, params: Record<string, string | undefined> = {}): Href {
  return { pathname: `/case/[id]/${screen}`, params: { ...params, id } };
}

/** The address of every screen. Each one is a file under `app/`. */
export const routes = {
  cases: '/',
  inbox: '/inbox',
  settings: '/settings',
  yourDetails: '/settings/details',
  about: '/settings/about',
  newCase: (from?: 'receipt' | 'inbox'): Href => ({ pathname: '/new-case', params: { from } }),
  case: (id: string): Href => `/case/${id}`,
  editCase: (id: string): Href => inCase(id, 'edit'),
  report: (id: string): Href => inCase(id, 'report'),
  evidence: (id: string, evidenceId: string): Href => inCase(id, 'evidence/item', { evidenceId }),
  fullView: (id: string, evidenceId: string): Href => inCase(id, 'evidence/full', { evidenceId }),
  newText: (id: string, kind: 'email' | 'note', proofItem?: ProofItem): Href =>
    inCase(id, 'evidence/text', { kind, proofItem }),
  newCall: (id: string, proofItem?: ProofItem): Href => inCase(id, 'evidence/call', { proofItem }),
  note: (id: string, noteId?: string): Href => inCase(id, 'note', { noteId }),
  promise: (id: string, promiseId?: string): Href => inCase(id, 'promise', { promiseId }),
  reminder: (id: string, reminderId?: string): Href => inCase(id, 'reminder', { reminderId }),
  newMessage: (id: string, templateId: TemplateId): Href =>
    inCase(id, 'message/new', { templateId }),
  message: (id: string, messageId: string): Href => inCase(id, 'message/saved', { messageId }),
  markSent: (id: string, messageId: string): Href => inCase(id, 'message/sent', { messageId }),
  nextSteps: (id: string): Href => inCase(id, 'next-steps'),
  payment: (id: string): Href => inCase(id, 'next-steps/payment'),
  money: (id: string): Href => inCase(id, 'next-steps/money'),
} as const;

/** A screen that was opened by a link has nothing behind it, and goes to the list. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(routes.cases);
}
