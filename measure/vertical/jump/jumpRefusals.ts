import type { Refusal } from '../refusal';

export const JUMP_REFUSALS = {
  notStill: { error: "The phone didn't settle. Hold it to your chest, camera out, and try again." },
  noJump: { error: 'No jump was seen. Wait for the cue, then jump straight up.' },
  walked: { error: 'You moved off the spot. Jump straight up and land where you stood.' },
  notFreeFall: {
    error: "That didn't look like a jump. Keep the phone on your chest and try again.",
  },
  trackingLost: {
    error: 'Tracking was lost during the jump. Keep the camera clear and try again.',
  },
  interrupted: { error: 'The measurement was interrupted. Tap Arm to try again.' },
} satisfies Record<string, Refusal>;
