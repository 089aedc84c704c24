import * as fc from 'fast-check';

import { html } from '../html';

describe('the html tag', () => {
  it('turns markup in a value into text', () => {
    expect(String(html`${'<img src="x"> &amp;'}`)).toBe('&lt;img src=&quot;x&quot;&gt; &amp;amp;');
  });

  it('lets no text open a tag or leave an attribute, even from inside a list', () => {
    fc.assert(
      fc.property(fc.string(), (text) => {
        expect(String(html`${[[text]]}`)).not.toMatch(/[<>"']/);
      }),
    );
  });

  it('escapes nested markup only once', () => {
    const inner = html`<b>${'&'}</b>`;

    expect(String(html`<i>${inner}</i>`)).toBe('<i><b>&amp;</b></i>');
  });

  it('prints a zero, and nothing for null', () => {
    expect(String(html`${0}${null}`)).toBe('0');
  });
});
