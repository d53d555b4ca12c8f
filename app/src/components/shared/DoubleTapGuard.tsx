import {createNanoEvents} from 'nanoevents';
import {useSyncExternalStore} from 'react';
import {type GestureResponderEvent, StyleSheet, View} from 'react-native';

/** From one lift of the finger to the next. Android allows 300 ms between the two touches. */
const DOUBLE_TAP_MS = 400;
const REACH_PT = 24;

interface Tap {
  x: number;
  y: number;
  /** When the finger lifted, which on a busy phone is well before the tap is handled. */
  time: number;
}

const events = createNanoEvents<{change(): void}>();
let last: Tap | undefined;
/** `last`, until a second tap can no longer follow it. */
let covered: Tap | undefined;
let uncovering: ReturnType<typeof setTimeout>;

function cover(tap?: Tap) {
  covered = tap;
  clearTimeout(uncovering);
  if (tap) uncovering = setTimeout(cover, DOUBLE_TAP_MS);
  events.emit('change');
}

const subscribe = (listener: () => void) => events.on('change', listener);

/** A press by keyboard or screen reader has no place on the screen. */
function tapOf(event?: GestureResponderEvent): Tap | undefined {
  if (!event?.nativeEvent.pageX && !event?.nativeEvent.pageY) return undefined;
  const {pageX: x, pageY: y, timestamp = event.timeStamp} = event.nativeEvent;
  return {x, y, time: timestamp};
}

/**
 * Whether a press counts. The second half of a double tap does not, whether it meets the same
 * control or one that has just moved under the finger. A control that `repeats` starts no double tap.
 */
export function admitPress(event: GestureResponderEvent, repeats = false): boolean {
  const tap = tapOf(event);
  if (!tap) return true;
  const isSecond =
    last &&
    Math.abs(tap.time - last.time) < DOUBLE_TAP_MS &&
    Math.hypot(tap.x - last.x, tap.y - last.y) < REACH_PT;
  if (isSecond) return false;
  if (!repeats) cover((last = tap));
  return true;
}

/**
 * Covers the place of the last tap for a moment, so that a second one also misses what is not our
 * own control: a sheet's backdrop, a text field, the tab bar. Each window needs one, on top.
 */
export function DoubleTapGuard() {
  const tap = useSyncExternalStore(subscribe, () => covered);
  if (!tap) return null;
  return (
    <View style={styles.layer}>
      <View
        onStartShouldSetResponder={() => true}
        style={[styles.cover, {left: tap.x - REACH_PT, top: tap.y - REACH_PT}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none'},
  cover: {position: 'absolute', width: 2 * REACH_PT, height: 2 * REACH_PT},
});
