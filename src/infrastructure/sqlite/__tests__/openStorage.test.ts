import { aCase, anEmail, anEvent, anotherCase, aReminder, CASE_ID } from 'test/builders';
import { FakeDatabase } from 'test/fakes/FakeDatabase';
import { TestPhone } from 'test/TestPhone';

import { NewerDatabaseError } from '../migrate';
import { openStorage } from '../openStorage';

describe('storage', () => {
  it('gives a record back as it was written', async () => {
    const reminder = aReminder({ done: true, label: `'); DROP TABLE cases; --` });
    const phone = await TestPhone.create({ cases: [aCase()], reminders: [reminder] });

    expect(await phone.rows('reminders')).toEqual([reminder]);
  });

  it('keeps nothing of a transaction whose second write fails', async () => {
    const phone = await TestPhone.create();

    const write = phone.services.storage.write(async (records) => {
      await records.cases.insert(aCase());
      await records.events.insert(anEvent({ text: '' }));
    });

    await expect(write).rejects.toThrow();
    expect(await phone.rows('cases')).toEqual([]);
  });

  it('keeps a transaction that overlaps a failing one', async () => {
    const phone = await TestPhone.create();
    const { storage } = phone.services;

    await Promise.allSettled([
      storage.write((records) => records.cases.insert(anotherCase({ title: '' }))),
      storage.write((records) => records.cases.insert(aCase())),
    ]);

    expect(await phone.rows('cases')).toEqual([aCase()]);
  });

  it('reports a commit and not a rollback', async () => {
    const onCommit = jest.fn();
    const storage = await openStorage(await FakeDatabase.create(), onCommit);
    const insert = () => storage.write((records) => records.cases.insert(aCase()));

    await Promise.allSettled([insert(), insert()]);

    expect(onCommit).toHaveBeenCalledTimes(1);
  });

  it('refuses a record whose case does not exist', async () => {
    await expect(TestPhone.create({ evidence: [anEmail()] })).rejects.toThrow(/FOREIGN KEY/);
  });

  it('keeps the text that follows a NUL', async () => {
    const phone = await TestPhone.create({ cases: [aCase({ notes: 'before\0after' })] });

    expect(await phone.rows('cases')).toMatchObject([{ notes: 'beforeafter' }]);
  });

  it('treats an unreadable row as an error', async () => {
    const phone = await TestPhone.create({ cases: [aCase()] });

    await phone.device.database.run("UPDATE cases SET status = 'lost'");

    await expect(phone.rows('cases')).rejects.toThrow(/status/);
  });

  it('pages through a table in the order it was written', async () => {
    const cases = [aCase(), anotherCase(), anotherCase()];
    const { services } = await TestPhone.create({ cases });

    const page = await services.storage.read((records) => records.cases.page(CASE_ID, 1));

    expect(page).toEqual([cases[1]]);
  });

  it('leaves the rows alone when it is opened again', async () => {
    const phone = await TestPhone.create({ cases: [aCase()] });

    await openStorage(phone.device.database);

    expect(await phone.rows('cases')).toEqual([aCase()]);
  });

  it('refuses a database from a newer version', async () => {
    const database = await FakeDatabase.create();
    await database.exec('PRAGMA user_version = 99');

    await expect(openStorage(database)).rejects.toThrow(NewerDatabaseError);
  });
});
