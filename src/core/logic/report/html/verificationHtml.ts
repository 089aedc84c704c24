import { CONTENTS_FILE_NAME } from '../contents';

import { html, type Html } from './html';

export function verificationHtml(fileName: string, contentSha256: string): Html {
  const commands = [
    `pdfdetach -saveall ${fileName}`,
    `sha256sum ${CONTENTS_FILE_NAME} ${fileName}`,
  ];
  return html`<section class="verification">
    <h2>How to verify this report</h2>
    <p>
      The facts in this report and the hash of every exhibit are attached to this PDF as
      ${CONTENTS_FILE_NAME}. On a computer with Poppler’s PDF tools, these two commands save the
      attachment and print two hashes:
    </p>
    <div class="quoted">${commands.map((command) => html`<div><code>${command}</code></div>`)}</div>
    <p>
      The first is the <b>content hash</b>. It must be the one at the foot of every page:<br />
      <code>${contentSha256}</code>
    </p>
    <p>
      The second is the <b>file hash</b>. If it is the one that the sender’s app shows, not a byte
      of this PDF has changed since it was made.
    </p>
    <p>
      An exhibit’s hash is that of its original file or text, as it was added to the case. Images
      here are reduced copies, so ask the sender for the original to check one. A hash shows that
      something is unchanged, not who made it or when.
    </p>
  </section>`;
}
