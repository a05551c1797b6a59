export interface Subscription {
  remove(): void;
}

/** `Events` maps each event name to its payload type. */
export interface EventSource<Events> {
  addListener<Name extends keyof Events>(
    eventName: Name,
    listener: (payload: Events[Name]) => void,
  ): Subscription;
}
