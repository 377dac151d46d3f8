// React Native and Chromium implement these globals. Safari and Jest do not.
globalThis.requestIdleCallback ??= (callback) =>
  Number(setTimeout(() => callback({ didTimeout: false, timeRemaining: () => 0 })));
globalThis.cancelIdleCallback ??= (callbackId) => clearTimeout(callbackId);
