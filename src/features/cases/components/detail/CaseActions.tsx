import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { MenuSheet, type MenuItem } from '@/components/overlays/MenuSheet';
import { deleteCase } from '@/core/operations/cases/deleteCase';
import { useDelete } from '@/hooks/useDelete';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useServices } from '@/hooks/useRuntime';
import { goBack, routes } from '@/navigation/routes';

import { useCurrentCase } from '../../hooks/useCurrentCase';

export function CaseActions(): ReactNode {
  const services = useServices();
  const { id, title } = useCurrentCase().claim;
  const menu = useDisclosure();
  const exportPdf = (): void => router.navigate(routes.report(id));
  const askAndDelete = useDelete({
    thing: 'case',
    consequence: 'Its evidence, reminders and reports are deleted too. This cannot be undone.',
    leave: goBack,
    remove: () => deleteCase(services, id),
  });

  const items: MenuItem[] = [
    { icon: 'pencil-outline', label: 'Edit', onPress: () => router.navigate(routes.editCase(id)) },
    { icon: 'file-export-outline', label: 'Export PDF', onPress: exportPdf },
    { icon: 'trash-can-outline', label: 'Delete', isDestructive: true, onPress: askAndDelete },
  ];
  return (
    <>
      <IconButton icon="file-export-outline" label="Export PDF" onPress={exportPdf} />
      <IconButton icon="dots-vertical" label="More actions" onPress={menu.open} />
      {menu.isOpen && <MenuSheet title={title} items={items} onClose={menu.close} />}
    </>
  );
}
