import { html, type Html } from './html';
import { STYLES } from './styles';

// The printer is a live WebView. This keeps it from running or fetching anything.
const POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

/** What is handed to the printer. */
export function documentHtml(sections: Html[]): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="Content-Security-Policy" content="${POLICY}" />
        ${STYLES}
      </head>
      <body>
        ${sections}
      </body>
    </html>`.toString();
}
