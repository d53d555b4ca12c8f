import {trigger} from 'react-native-haptic-feedback';

const OPTIONS = {enableVibrateFallback: true};

export const tick = () => trigger('impactMedium', OPTIONS);
