/** Replaces the Kotlin module. `phone` is the fake phone as one process sees it. */
function createForedawnAndroid(phone, exactAlarms) {
  const timerCancellers = new Map();
  let onTimerFired;
  return {
    ...exactAlarms,
    getTimeZoneId: phone.clock.getTimeZoneId,
    getUtcOffsetMs: phone.clock.getUtcOffsetMs,
    addListener: (_eventName, listener) => (onTimerFired = listener),
    startTimer: (timerId, delayMs) =>
      timerCancellers.set(
        timerId,
        phone.timer.startTimer(delayMs, () => onTimerFired({ timerId })),
      ),
    cancelTimer: (timerId) => timerCancellers.get(timerId)(),
    acquireWakeLock: phone.wakeLock.acquireLock,
    releaseWakeLock: phone.wakeLock.releaseLock,
    getNextAlarm: phone.nextAlarmReader.getNextAlarm,
    sendBroadcast: phone.broadcaster.sendBroadcast,
    getPermissions: async () => ({
      ...(await phone.permissions.getPermissionState()),
      canDrawOverlays: true,
    }),
    discoverBridges: phone.bridgeDiscovery.discoverBridges,
    sendBridgeRequest: (method, url, headers, body, timeoutMs, trust) =>
      phone.bridgeTransport
        .sendRequest({ method, url, headers, body, timeoutMs }, trust)
        .catch((error) => ({ errorKind: error.kind })),
  };
}

function createExpoSqlite(phone) {
  return {
    async openDatabaseAsync() {
      const database = await phone.openDatabase();
      return {
        prepareAsync: async (sql) => ({
          async executeForRawResultAsync(params) {
            const rows = await database.executeStatement(sql, params);
            return { getAllAsync: async () => rows };
          },
          finalizeAsync: async () => {},
        }),
      };
    },
  };
}

/** Routes the production URLs to the in-process fakes. It opens no socket. */
function createExpoFetch({ httpTransport, serviceUrls }) {
  return {
    async fetch(productionUrl, { method, headers, body }) {
      const url = productionUrl
        .replace('https://api.lifx.com/v1', serviceUrls.lifx)
        .replace('https://maker.ifttt.com', serviceUrls.ifttt);
      const response = await httpTransport.sendRequest({ method, url, headers, body, timeoutMs: 60_000 });
      return {
        status: response.status,
        headers: new Headers(response.headers),
        text: async () => response.body,
      };
    },
  };
}

/** Starts a new module registry in which native code is replaced, and all other JavaScript is real. */
export function mockNativeBindings({ phone, exactAlarms, notifeeModule, notifyTaskFinished }) {
  jest.resetModules();
  jest.doMock('@/native-modules/foredawnAndroid', () => ({
    foredawnAndroid: createForedawnAndroid(phone, exactAlarms),
  }));
  jest.doMock('expo-sqlite', () => createExpoSqlite(phone));
  jest.doMock('expo/fetch', () => createExpoFetch(phone));
  jest.doMock('expo-secure-store', () => ({ getItemAsync: phone.secretStore.getSecret }));
  jest.doMock('expo-crypto', () => ({ randomUUID: phone.createId }));
  jest.doMock('@react-native-community/datetimepicker', () => ({}));
  jest.doMock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));
  jest.doMock('@react-native-async-storage/async-storage', () => phone.keyValueStore);
  jest.doMock('react-native/Libraries/ReactNative/NativeHeadlessJsTaskSupport', () => ({
    default: { notifyTaskFinished },
  }));
  jest.requireActual('react-native').NativeModules.NotifeeApiModule = notifeeModule;
}
