import type { Day } from '@/core/models/fields';
import type { TimelineEvent } from '@/core/models/TimelineEvent';

import { touchCase } from '../cases/touchCase';
import type { Services } from '../Services';

import { logEvent } from './logEvent';

interface NoteFields {
  text: string;
  date: Day;
}

/** The only kind of event that can be edited or deleted. */
export type TimelineNote = TimelineEvent & { type: 'note' };

export async function findNote({ storage }: Services, id: string): Promise<TimelineNote | null> {
  const event = await storage.read((records) => records.events.find(id));
  return event?.type === 'note' ? { ...event, type: event.type } : null;
}

export function addNote(services: Services, caseId: string, fields: NoteFields): Promise<void> {
  return services.storage.write((records) =>
    logEvent(services, records, { ...fields, caseId, type: 'note' }),
  );
}

export function editNote(
  { storage }: Services,
  note: TimelineNote,
  fields: NoteFields,
): Promise<void> {
  return storage.write(async (records) => {
    await records.events.update(note.id, fields);
    await touchCase(records, note.caseId);
  });
}

export function deleteNote({ storage }: Services, note: TimelineNote): Promise<void> {
  return storage.write(async (records) => {
    await records.events.remove(note.id);
    await touchCase(records, note.caseId);
  });
}
