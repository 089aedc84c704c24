import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { SearchBox } from '@/components/controls/SearchBox';
import { CardList } from '@/components/layout/CardList';
import { TopBar } from '@/components/layout/TopBar';
import { Banner } from '@/components/ui/Banner';
import type { Delivery } from '@/core/interfaces/Capture';
import { countOf, listInWords, shorten } from '@/core/logic/text/wording';
import { CaseCard } from '@/features/cases/components/list/CaseCard';
import { useCaseList } from '@/features/cases/hooks/useCaseList';
import { useAction } from '@/hooks/actions/useAction';
import { useLeaveGuard } from '@/hooks/actions/useLeaveGuard';
import { useUi } from '@/hooks/useRuntime';
import { routes } from '@/navigation/routes';
import type { Question } from '@/store/appStore';
import { space } from '@/theme/scales';

import { useFileDelivery } from '../hooks/useFileDelivery';

const LEAVE_WITHOUT_ADDING: Question = {
  title: 'Leave without adding it?',
  message: 'What you shared is not in any case yet.',
  yes: 'Leave',
  no: 'Choose a case',
  isDestructive: true,
};

function describe({ files, texts }: Delivery): string {
  const fileCount = files.length > 0 ? [countOf(files.length, 'file')] : [];
  const quotes = texts.map((text) => `“${shorten(text, 60)}”`);
  return `Choose a case for ${listInWords([...fileCount, ...quotes])}.`;
}

export function InboxScreen(): ReactNode {
  const delivery = useUi((state) => state.delivery);
  const clearDelivery = useUi((state) => state.clearDelivery);
  const [query, setQuery] = useState('');
  const { shown, hasNoCases, searched } = useCaseList({ query, status: 'all' });
  const { leave } = useLeaveGuard(delivery !== null, LEAVE_WITHOUT_ADDING);
  const fileDelivery = useFileDelivery();
  useEffect(() => clearDelivery, [clearDelivery]);

  const addTo = useAction('What was shared could not be added.', (caseId: string) => {
    leave(() => router.replace(routes.case(caseId)));
    return fileDelivery(caseId);
  });

  const header = (
    <View style={styles.header}>
      {delivery && <Banner icon="tray-arrow-down" hue="teal" text={describe(delivery)} />}
      <Button
        icon="plus"
        label="Start a new case"
        onPress={() => router.navigate(routes.newCase('inbox'))}
      />
      {!hasNoCases && <SearchBox label="Find a case" value={query} onChange={setQuery} />}
    </View>
  );
  return (
    <>
      <TopBar exit="close" title="Add to a case" />
      <CardList
        items={shown}
        header={header}
        renderItem={(listed) => (
          <CaseCard listed={listed} query={searched} onPress={() => addTo.run(listed.id)} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.inner },
});
