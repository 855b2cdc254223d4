/** Removes a listener or cancels a timer. Idempotent. */
export type Unsubscribe = () => void;
