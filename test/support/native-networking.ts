// Runs React Native's own XMLHttpRequest, with Node's HTTP client as its native half.
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

let lastRequestId = 0;
let hasFinished = false;

// The production entry cannot be stopped, so its requests outlive the test.
afterAll(() => {
  hasFinished = true;
});

function sendRequest(requestId, { method, url, headers, data }) {
  const emitEvent = (eventName, ...values) =>
    hasFinished || DeviceEventEmitter.emit(eventName, [requestId, ...values]);
  request(url, { method, headers, agent: false })
    .on('response', async (response) => {
      emitEvent('didReceiveNetworkResponse', response.statusCode, response.headers, url);
      emitEvent('didReceiveNetworkData', await text(response));
      emitEvent('didCompleteNetworkResponse', '', false);
    })
    .on('error', (error) => emitEvent('didCompleteNetworkResponse', error.message, false))
    .end(data?.string);
}

NativeModules.Networking.sendRequest = Platform.select({
  ios(options, onRequestId) {
    lastRequestId += 1;
    onRequestId(lastRequestId);
    sendRequest(lastRequestId, options);
  },
  android(method, url, requestId, headers, data) {
    sendRequest(requestId, { method, url, headers: Object.fromEntries(headers), data });
  },
});

globalThis.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
