// The later releases that bring their own types crash Node 20 as they load.
declare module 'fs-native-extensions' {
  /** Takes an exclusive lock on an open file. False where another holds it. */
  export function tryLock(file: number): boolean;
}
