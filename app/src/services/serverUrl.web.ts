export const DEFAULT_SERVER_URL = location.origin;
export const CAN_CHOOSE_SERVER = false;
