/** Expo's modules report some ordinary outcomes as rejections, told apart only by a code. */
export function hasCode(fault: unknown, code: string): boolean {
  return fault instanceof Error && 'code' in fault && fault.code === code;
}
