import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { IconTile, type Emblem } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { formatMoment, formatShortDay } from '@/core/logic/dates/formatDate';
import type { TimelineEvent } from '@/core/models/TimelineEvent';
import { useNow } from '@/hooks/useRuntime';
import { routes } from '@/navigation/routes';
import { space } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

const EMBLEMS: Record<TimelineEvent['type'], Emblem> = {
  caseCreated: { icon: 'folder-plus-outline', hue: 'blue' },
  evidenceAdded: { icon: 'paperclip', hue: 'teal' },
  reminderCreated: { icon: 'bell-outline', hue: 'amber' },
  promiseRecorded: { icon: 'handshake-outline', hue: 'violet' },
  promiseStateChanged: { icon: 'handshake-outline', hue: 'violet' },
  messageGenerated: { icon: 'email-outline', hue: 'teal' },
  messageSent: { icon: 'send-outline', hue: 'blue' },
  chargeRecorded: { icon: 'credit-card-outline', hue: 'red' },
  refundRecorded: { icon: 'cash-refund', hue: 'teal' },
  pdfExported: { icon: 'file-export-outline', hue: 'grey' },
  statusChanged: { icon: 'swap-horizontal', hue: 'amber' },
  note: { icon: 'note-text-outline', hue: 'grey' },
};

export function EventRow({ event, isLast }: { event: TimelineEvent; isLast: boolean }): ReactNode {
  const { id, caseId, type, text, date, at } = event;
  const backgroundColor = usePalette().divider;
  const now = useNow();

  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        <IconTile {...EMBLEMS[type]} size={36} />
        {!isLast && <View style={[styles.thread, { backgroundColor }]} />}
      </View>
      <View accessible style={styles.words}>
        <Text>{text}</Text>
        <Text variant="small" ink="muted">
          {date ? formatShortDay(date, now) : formatMoment(at, now)}
        </Text>
      </View>
      {type === 'note' && (
        <IconButton
          icon="pencil-outline"
          ink="muted"
          label={`Edit note: ${text}`}
          onPress={() => router.navigate(routes.note(caseId, id))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.inner },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  thread: {
    flexGrow: 1,
    width: 2,
    minHeight: space.md,
    marginTop: space.xs,
    marginBottom: -space.xs,
  },
  words: { flex: 1 },
});
