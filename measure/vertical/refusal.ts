/** `error` is shown to the user, and says what to do next. */
export interface Refusal {
  error: string;
}

export const TRACKING_NOT_READY: Refusal = {
  error: "Tracking isn't ready. Move the phone slowly until it is, then try again.",
};

export const PHONE_NOT_STEADY: Refusal = {
  error: 'The phone is still moving. Hold it steady for a second, then tap again.',
};

export function isRefusal(outcome: object): outcome is Refusal {
  return 'error' in outcome;
}
