import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { routes } from '@/navigation/routes';
import { space } from '@/theme/scales';

import { useOpenFromList } from '../../hooks/useOpenFromList';

export function NoCasesYet(): ReactNode {
  const open = useOpenFromList();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        isLarge
        icon="check-bold"
        title="No cases yet"
        message="Keep the proof, promises and deadlines of a dispute together, on this phone."
      >
        <Button label="Create your first case" onPress={() => open(routes.newCase())} />
        <Button
          look="outlined"
          icon="camera-outline"
          label="Start from a receipt"
          onPress={() => open(routes.newCase('receipt'))}
        />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.md },
});
