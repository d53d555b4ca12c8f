import {trigger, triggerPattern} from 'react-native-haptic-feedback';

const OPTIONS = {enableVibrateFallback: true};
const PULSE = {type: 'continuous', duration: 220, intensity: 1, sharpness: 0.5} as const;
/** The first waits for the tick of the same card to pass. */
const PULSES = [150, 470, 790].map(time => ({...PULSE, time}));

export const tick = () => trigger('impactMedium', OPTIONS);

/** A quick stutter. */
export const signalUnread = () => trigger('notificationError', OPTIONS);

/** Three long pulses. */
export const signalValuable = () => triggerPattern(PULSES, OPTIONS);
