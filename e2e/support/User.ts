import type { Locator, Page, TestInfo } from '@playwright/test';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** Uses the preview by roles and names, as a person would. */
export class User {
  constructor(
    private readonly page: Page,
    private readonly testInfo: TestInfo,
  ) {}

  sees(name: Name, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  reads(text: Name): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  async taps(...names: Name[]): Promise<void> {
    for (const name of names) await this.sees(name).click();
  }

  async types(fields: Record<string, string>): Promise<void> {
    for (const [label, text] of Object.entries(fields))
      await this.sees(label, 'textbox').fill(text);
  }

  async picks(button: Name, ...paths: string[]): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.taps(button);
    await (await chooser).setFiles(paths);
  }

  /** Gives the path of the file that the button downloads. */
  async downloads(button: Name): Promise<string> {
    const starting = this.page.waitForEvent('download');
    await this.taps(button);
    const download = await starting;
    const path = this.testInfo.outputPath(download.suggestedFilename());
    await download.saveAs(path);
    return path;
  }

  async createsFirstCase(fields: Record<string, string>): Promise<void> {
    await this.page.goto('/');
    await this.taps('Create your first case');
    await this.types(fields);
    await this.taps('Save');
  }

  async logsCall(who: string, promise: string, reminder: 'Remind me' | 'No thanks'): Promise<void> {
    await this.taps('Add evidence', 'Call note');
    await this.sees('They promised something', 'switch').click();
    await this.types({
      'Who you spoke to': who,
      'What was said': 'Still not fixed.',
      'What they promised': promise,
    });
    await this.sees('Tomorrow', 'radio').click();
    await this.taps('Save', reminder);
  }
}
