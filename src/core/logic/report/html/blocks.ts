import { html, type Content, type Html } from './html';

/** A user's text, with its line breaks. */
export function passage(text: string): Html {
  return html`<p class="passage">${text}</p>`;
}

export function section(heading: string, content: Content): Html {
  return html`<section>
    <h2>${heading}</h2>
    ${content}
  </section>`;
}

export function row(...cells: Content[]): Html {
  return html`<tr>
    ${cells.map((cell) => html`<td>${cell}</td>`)}
  </tr>`;
}

/** The style sheet sets each table's column widths by its name. */
export function table(name: string, headings: string[], rows: Content[]): Html {
  return html`<table class="${name}">
    <thead>
      <tr>
        ${headings.map((heading) => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}
