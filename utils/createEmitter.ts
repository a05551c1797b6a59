import mitt from 'mitt';

import type { EventSource } from '@/types/subscription';

export interface Emitter<Events> extends EventSource<Events> {
  emit<Name extends keyof Events>(eventName: Name, payload: Events[Name]): void;
}

/** Adapts mitt to the subscription interface of Expo's native modules. */
export function createEmitter<Events extends Record<string, unknown>>(): Emitter<Events> {
  const { on, off, emit } = mitt<Events>();
  return {
    emit,
    addListener(eventName, listener) {
      on(eventName, listener);
      return { remove: () => off(eventName, listener) };
    },
  };
}
