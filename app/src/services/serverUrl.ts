import {serverUrl} from '../../app.json';

export const DEFAULT_SERVER_URL = serverUrl;
export const CAN_CHOOSE_SERVER: boolean = true;
