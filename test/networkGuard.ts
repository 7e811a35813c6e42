/** Stands in for every network API. A call fails the test, even if the app catches the error. */
export const networkApi = jest.fn(() => {
  throw new Error('A network API was called');
});

Object.assign(globalThis, {
  fetch: networkApi,
  XMLHttpRequest: networkApi,
  WebSocket: networkApi,
  EventSource: networkApi,
});

afterEach(() => expect(networkApi).not.toHaveBeenCalled());
