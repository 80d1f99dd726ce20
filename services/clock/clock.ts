/** The device's time, corrected to the server's. */
export interface Clock {
  getTime(): number;
  getOffsetMs(): number;
  setOffsetMs(offsetMs: number): void;
  /** `sentAt` and `receivedAt` are the values of `getDeviceTime` around the request that returned `serverTime`. */
  recordServerTime(serverTime: number, sentAt: number, receivedAt: number): void;
  getDeviceTime(): number;
}

export function createClock(getDeviceTime: () => number): Clock {
  let offsetMs = 0;
  return {
    getDeviceTime,
    getTime: () => getDeviceTime() + offsetMs,
    getOffsetMs: () => offsetMs,
    setOffsetMs(value) {
      offsetMs = value;
    },
    // The server read its clock between sentAt and receivedAt, which bounds the offset. A slow request cannot worsen it.
    recordServerTime(serverTime, sentAt, receivedAt) {
      offsetMs = Math.min(Math.max(offsetMs, serverTime - receivedAt), serverTime - sentAt);
    },
  };
}
