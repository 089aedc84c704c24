import { anEvent } from 'test/builders';
import { openCaseAt, pickDay, screen, tap, type } from 'test/user';

const created = anEvent({ type: 'caseCreated', text: 'Case created' });

describe('the timeline', () => {
  it('places a note at the date that it was given', async () => {
    await openCaseAt('note', { events: [created] });
    await type('What happened', 'Kettle bought');
    await pickDay('Date', '2026-11-01');

    await tap('Save');
    await tap('Timeline', 'tab');

    expect(screen.getAllByText(/^(Kettle bought|Case created)$/)[0]).toHaveTextContent(
      'Kettle bought',
    );
  });

  it('says that notes appear in reports', async () => {
    await openCaseAt('timeline');

    await tap('Add note');

    expect(screen.getByText(/appear in reports/)).toBeOnTheScreen();
  });

  it('lets a note be edited', async () => {
    const phone = await openCaseAt('timeline', { events: [anEvent()] });
    await tap(/^Edit note/);
    await type('What happened', 'Posted it back');

    await tap('Save');

    expect(await phone.eventTexts()).toEqual(['Posted it back']);
  });

  it('lets a note be deleted', async () => {
    const phone = await openCaseAt('timeline', { events: [anEvent()] });
    await tap(/^Edit note/);

    await tap('Delete note');
    await tap('Delete');

    expect(await phone.eventTexts()).toEqual([]);
  });

  it('has no editor for an automatic event, even by its address', async () => {
    await openCaseAt(`note?noteId=${created.id}`, { events: [created] });

    expect(screen.getByText('This note was not found')).toBeOnTheScreen();
  });
});
