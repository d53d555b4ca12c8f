// The package stays at 1.5.1, which ships no types: 1.6.0 crashes Node 20 as it loads.
declare module 'fs-native-extensions' {
  /** Takes the operating system's exclusive lock on an open file, unless it is held. */
  export function tryLock(fd: number): boolean;
}
