/** An abort signal in shared memory, which a thread can read in the middle of its work. */
export type StopFlag = Int32Array;

export function stopFlagFor(signal: AbortSignal): StopFlag {
  const flag = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
  signal.addEventListener('abort', () => Atomics.store(flag, 0, 1));
  return flag;
}

export function throwIfStopped(flag: StopFlag): void {
  if (Atomics.load(flag, 0) === 1) throw new Error('The task was stopped.');
}
