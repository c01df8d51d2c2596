/** Lets timers, touches and rendering run. React Native's `setImmediate` is only a microtask. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
