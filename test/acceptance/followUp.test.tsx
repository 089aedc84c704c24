import { PALETTES } from '@/theme/palette';
import { openCaseAt, screen, tap, type, waitUntil } from 'test/user';

describe('Acceptance 5: Promise with reminder', () => {
  const TOMORROW_AT_NINE = new Date(2027, 0, 8, 9);

  async function addPromiseAndAcceptReminder() {
    const phone = await openCaseAt('promises');
    await tap('Add promise');
    await type('Who promised', 'Dana');
    await type('What they promised', 'A full refund');
    await tap('Tomorrow', 'radio');
    await tap('Save');
    await tap('Remind me');
    return phone;
  }

  it('lists the reminder', async () => {
    await addPromiseAndAcceptReminder();

    await tap('Reminders', 'tab');

    expect(screen.getByRole('button', { name: /^Dana promised: A full refund/ })).toHaveTextContent(
      /8 Jan, 09:00/,
    );
  });

  it('fires a notification at the set time', async () => {
    const phone = await addPromiseAndAcceptReminder();

    await waitUntil(TOMORROW_AT_NINE);

    expect(phone.device.notifications.shown()).toMatchObject([
      { fireAt: TOMORROW_AT_NINE.toISOString() },
    ]);
  });

  it('shows both events in the timeline', async () => {
    await addPromiseAndAcceptReminder();

    await tap('Timeline', 'tab');

    expect(screen.getAllByText(/^(Promise recorded|Reminder created):/)).toHaveLength(2);
  });
});

describe('Acceptance 6: Template filling', () => {
  async function writeRefundRequest() {
    const phone = await openCaseAt('messages');
    await tap('Write a message');
    await tap('Refund request');
    return phone;
  }

  it('names the company', async () => {
    await writeRefundRequest();

    expect(screen.getByText(/Dear Corner Store,/)).toBeOnTheScreen();
  });

  it('highlights the missing reference', async () => {
    await writeRefundRequest();

    expect(screen.getByText('[missing: reference]')).toHaveStyle({
      backgroundColor: PALETTES.light.tint.amber,
    });
  });

  it('copies the text to the clipboard', async () => {
    const phone = await writeRefundRequest();

    await tap('Copy');

    expect(await phone.device.clipboard.paste()).toMatch(
      /^Dear Corner Store,.*Yours faithfully,$/s,
    );
  });
});
