import type { Security } from '@/core/interfaces/Security';

const TEST_PASSCODE = '1234';

const PROMPT = `
  <form method="dialog" style="display: grid; gap: 12px; width: 240px; font: 15px system-ui">
    <b></b>
    <label style="display: grid; gap: 4px">
      Passcode (${TEST_PASSCODE} in the preview)
      <input type="password" inputmode="numeric" autocomplete="off" required
        pattern="${TEST_PASSCODE}" title="That is not the passcode." style="padding: 10px">
    </label>
    <button value="confirmed" style="padding: 10px">Confirm</button>
    <button formnovalidate style="padding: 10px">Cancel</button>
  </form>`;

/** Stands in for the system's prompt on a phone that has a passcode and no biometrics. */
export const passcodePrompt: Security = {
  unlockMethod: async () => 'passcode',

  authenticate: (reason) =>
    new Promise((resolve) => {
      const dialog = Object.assign(document.createElement('dialog'), { innerHTML: PROMPT });
      dialog.style.cssText = 'margin-bottom: 32px; padding: 20px; border: 0; border-radius: 18px';
      dialog.querySelector('b')?.append(reason);
      dialog.addEventListener('close', () => {
        dialog.remove();
        resolve(dialog.returnValue === 'confirmed');
      });
      document.body.append(dialog);
      dialog.showModal();
    }),

  // A browser has no app switcher to hide from.
  hideInAppSwitcher: async () => undefined,
};
