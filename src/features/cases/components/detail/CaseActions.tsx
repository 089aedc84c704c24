import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { MenuSheet, type MenuItem } from '@/components/overlays/MenuSheet';
import { deleteCase } from '@/core/operations/cases/deleteCase';
import { useDelete } from '@/hooks/actions/useDelete';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useServices } from '@/hooks/useRuntime';
import { goBack, routes } from '@/navigation/routes';

import { CaseDetailsSheet } from './CaseDetailsSheet';

export function CaseActions(): ReactNode {
  const services = useServices();
  const { claim } = useCurrentCase();
  const { id, title } = claim;
  const details = useDisclosure();
  const menu = useDisclosure();
  const exportPdf = (): void => router.navigate(routes.report(id));
  const askAndDelete = useDelete({
    thing: 'case',
    consequence: `“${title}” is deleted with its evidence, reminders and reports. This cannot be undone.`,
    leave: goBack,
    remove: () => deleteCase(services, id),
  });

  const items: MenuItem[] = [
    { icon: 'information-outline', label: 'Details', onPress: details.open },
    { icon: 'pencil-outline', label: 'Edit', onPress: () => router.navigate(routes.editCase(id)) },
    {
      icon: 'cash-refund',
      label: 'Record a refund or charge',
      onPress: () => router.navigate(routes.money(id)),
    },
    { icon: 'file-export-outline', label: 'Export PDF', onPress: exportPdf },
    { icon: 'trash-can-outline', label: 'Delete', isDestructive: true, onPress: askAndDelete },
  ];
  return (
    <>
      <IconButton icon="file-export-outline" label="Export PDF" onPress={exportPdf} />
      <IconButton icon="dots-vertical" label="More actions" onPress={menu.open} />
      {menu.isOpen && <MenuSheet title={title} items={items} onClose={menu.close} />}
      {details.isOpen && <CaseDetailsSheet claim={claim} onClose={details.close} />}
    </>
  );
}
