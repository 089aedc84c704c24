/** Fills each placeholder once, so that braces inside a value stay as they were typed. */
export function fillTemplate(body: string, values: Record<string, string>): string {
  const valueOf = (placeholder: string, name: string): string => {
    const value = values[name];
    if (value === undefined) throw new Error(`Nothing fills ${placeholder}.`);
    return value;
  };
  return body
    .split('\n\n')
    .map((paragraph) => paragraph.replace(/\{(\w+)\}/g, valueOf))
    .filter(Boolean)
    .join('\n\n');
}
