import { expoClipboard } from '../clipboard';

jest.mock('expo-clipboard', () => {
  let held = '';
  return {
    getStringAsync: async () => held,
    setStringAsync: async (text) => {
      held = text;
      return true;
    },
  };
});

describe("the phone's clipboard", () => {
  it('pastes what was copied', async () => {
    await expoClipboard.copy('Dear <Corner Store>');

    expect(await expoClipboard.paste()).toBe('Dear <Corner Store>');
  });
});
