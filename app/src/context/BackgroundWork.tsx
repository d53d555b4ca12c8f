/** Work that goes on for as long as someone is signed in. It draws nothing. */
export function BackgroundWork() {
  return null;
}
