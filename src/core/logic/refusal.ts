/** An expected "no", with the sentence that tells the user why. Faults throw instead. */
export interface Refusal {
  status: 'refused';
  message: string;
}

export function refuse(message: string): Refusal {
  return { status: 'refused', message };
}
