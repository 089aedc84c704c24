import type { Emblem } from '@/components/ui/IconTile';
import type { CaseStatus, CaseType } from '@/core/models/Case';
import type { Hue } from '@/theme/palette';

export const CASE_EMBLEMS: Record<CaseType, Emblem> = {
  refund: { icon: 'cash-refund', hue: 'teal' },
  warranty: { icon: 'shield-check-outline', hue: 'blue' },
  cancellation: { icon: 'cancel', hue: 'violet' },
  freeTrial: { icon: 'timer-sand', hue: 'amber' },
  delivery: { icon: 'package-variant-closed', hue: 'amber' },
  billing: { icon: 'receipt-text-outline', hue: 'blue' },
  bankDispute: { icon: 'bank-outline', hue: 'violet' },
  supportFollowUp: { icon: 'headset', hue: 'teal' },
  other: { icon: 'folder-outline', hue: 'grey' },
};

export const STATUS_HUES: Record<CaseStatus, Hue> = {
  open: 'blue',
  waiting: 'amber',
  resolved: 'teal',
  closed: 'grey',
};
