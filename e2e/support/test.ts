import { test as base, expect } from '@playwright/test';

import { User } from './User';

/** Every test fails on a console error, a fault that the app logged, or a request to the outside. */
export const test = base.extend<{ user: User }>({
  user: async ({ context, page, baseURL }, provide, testInfo) => {
    const problems: string[] = [];
    context.on('weberror', (error) => problems.push(String(error.error())));
    context.on('console', (message) => {
      if (message.type() === 'error' || message.text().startsWith('Fault:'))
        problems.push(message.text());
    });
    await context.route(
      (url) => url.protocol.startsWith('http') && url.origin !== baseURL,
      (route) => {
        problems.push(`Outside request: ${route.request().url()}`);
        return route.abort();
      },
    );

    await provide(new User(page, testInfo));

    expect(problems).toEqual([]);
  },
});

export { expect };
