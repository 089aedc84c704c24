import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { describeDue, isOverdue, type Due } from '@/core/logic/cases/due';
import { useNow } from '@/hooks/useRuntime';
import { space } from '@/theme/scales';

export function DueLine({ due }: { due: Due | null }): ReactNode {
  const now = useNow();
  const isLate = due !== null && isOverdue(due, now);
  const ink = isLate ? 'red' : 'muted';

  return (
    <View style={styles.line}>
      {due && <Icon name={isLate ? 'alert-circle-outline' : 'clock-outline'} ink={ink} size={16} />}
      <Text variant="small" ink={ink} style={styles.text}>
        {due ? describeDue(due, now) : 'Nothing due'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  text: { flex: 1 },
});
