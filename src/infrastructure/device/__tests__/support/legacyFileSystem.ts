import { Directory, File } from 'expo-file-system';

// Stands in for expo-file-system/legacy, on the same in-memory disk as the library's main entry.

/** What Android apps offer at their content:// addresses. */
export const provided = new Map<string, string>();

export const copyAsync = jest.fn(async ({ from, to }) => {
  const text = provided.get(from);
  if (text === undefined) throw new Error(`Permission Denial: opening ${from}`);
  new File(to).write(text);
});

export async function deleteAsync(uri, { idempotent = false } = {}) {
  const entry = [new File(uri), new Directory(uri)].find(({ exists }) => exists);
  if (!entry && !idempotent) throw new Error(`${uri} could not be found`);
  entry?.delete();
}

export async function readAsStringAsync(uri, { encoding, position, length }) {
  const bytes = Buffer.from(await new File(uri).bytes());
  const isRange = position !== undefined && length !== undefined;
  return (isRange ? bytes.subarray(position, position + length) : bytes).toString(encoding);
}

export async function writeAsStringAsync(uri, text, options) {
  new File(uri).write(text, options);
}
