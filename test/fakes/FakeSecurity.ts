import type { Security, UnlockMethod } from '@/core/interfaces/Security';

export class FakeSecurity implements Security {
  method: UnlockMethod = 'biometrics';
  isHiddenInAppSwitcher = false;
  readonly authenticate = jest.fn(async () => true);

  async unlockMethod(): Promise<UnlockMethod> {
    return this.method;
  }

  async hideInAppSwitcher(isHidden: boolean): Promise<void> {
    this.isHiddenInAppSwitcher = isHidden;
  }
}
