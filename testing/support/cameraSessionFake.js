// The native half of vision-camera, behaving as its Android source does over CameraX.

const EVENTS = ['Started', 'Stopped', 'Error', 'InterruptionStarted', 'InterruptionEnded'];
const unsubscribed = () => ({remove() {}});
const device = {id: 'back', hasTorch: true, maxZoom: 8};

/** What the test can see and do. The camera opens only when the test calls `open`. */
export const phone = {
  reset() {
    Object.assign(phone, {
      permission: 'authorized',
      isWanted: false,
      isOpen: false,
      zoom: 1,
      torch: 'off',
      refusesControls: false,
      configuring: Promise.resolve(),
      listeners: Object.fromEntries(EVENTS.map(event => [event, new Set()])),
    });
  },
  emit: (event, ...values) => phone.listeners[event].forEach(listener => listener(...values)),
  open() {
    phone.isOpen = true;
    phone.emit('Started');
  },
  /** CameraX forgets zoom and torch when the camera closes. */
  close() {
    if (!phone.isOpen) return;
    Object.assign(phone, {isOpen: false, zoom: 1, torch: 'off'});
    phone.emit('Stopped');
  },
};

async function control(change) {
  if (!phone.isOpen || phone.refusesControls) throw new Error('Camera is not active.');
  Object.assign(phone, change);
}

const controller = {
  maxZoom: device.maxZoom,
  async setZoom(zoom) {
    if (zoom < 1 || zoom > device.maxZoom) throw new Error('`zoom` is out of range!');
    await control({zoom});
  },
  setTorchMode: torch => control({torch}),
  addSubjectAreaChangedListener: unsubscribed,
  dispose() {},
};

const session = {
  async configure(connections) {
    if (connections.length === 0) return [];
    await phone.configuring;
    return [controller];
  },
  async start() {
    phone.isWanted = true;
  },
  async stop() {
    phone.isWanted = false;
    phone.close();
  },
  ...Object.fromEntries(
    EVENTS.map(event => [
      `addOn${event}Listener`,
      listener => {
        phone.listeners[event].add(listener);
        return {remove: () => phone.listeners[event].delete(listener)};
      },
    ]),
  ),
};

const cameraFactory = {
  get cameraPermissionStatus() {
    return phone.permission;
  },
  requestCameraPermission: async () => phone.permission === 'authorized',
  createDeviceFactory: async () => ({
    cameraDevices: [device],
    getDefaultCamera: () => device,
    addOnCameraDevicesChangedListener: unsubscribed,
  }),
  createCameraSession: async () => session,
  createPreviewOutput: () => ({}),
  createFrameOutput: () => ({setOnFrameDroppedCallback() {}}),
  createTapToFocusGestureController: () => ({}),
  createOrientationManager: () => ({
    currentOrientation: 'up',
    startOrientationUpdates() {},
    stopOrientationUpdates() {},
  }),
};

export const nitroModules = {
  NitroModules: {createHybridObject: name => (name === 'CameraFactory' ? cameraFactory : {})},
  getHostComponent: name => name,
  callback: f => f && {f},
};

export const cameraWorklets = {
  provider: {createAsyncRunner() {}, createRuntimeForThread: () => ({setOnFrameCallback() {}})},
};
