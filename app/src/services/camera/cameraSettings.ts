import {Linking} from 'react-native';

/** Null where an app cannot open the settings itself. */
export const openCameraSettings: (() => Promise<void>) | null = () => Linking.openSettings();
