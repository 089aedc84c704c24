/** An expected "no", with the sentence that tells the user why. Faults throw instead. */
export interface Refusal {
  status: 'refused';
  message: string;
}

export function refuse(message: string): Refusal {
  return { status: 'refused', message };
}

export function isRefusal(outcome: { status: string }): outcome is Refusal {
  return outcome.status === 'refused';
}
