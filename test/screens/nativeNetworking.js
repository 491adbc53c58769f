import {EventEmitter} from 'node:events';

const emitter = new EventEmitter().setMaxListeners(0);
let lastRequestId = 0;

/** The requests that are in flight, and a description of each that the server refused. */
export const networkActivity = {pendingCount: 0, failures: []};

async function relayRequest(requestId, url, options) {
  networkActivity.pendingCount += 1;
  try {
    const response = await fetch(url, options);
    const text = await response.text();
    if (!response.ok) {
      networkActivity.failures.push(`${options.method} ${url} answered ${response.status}`);
    }
    const headers = Object.fromEntries(response.headers);
    emitter.emit('didReceiveNetworkResponse', [requestId, response.status, headers, url]);
    emitter.emit('didReceiveNetworkData', [requestId, text]);
    emitter.emit('didCompleteNetworkResponse', [requestId, '', false]);
  } catch (error) {
    emitter.emit('didCompleteNetworkResponse', [requestId, error.message, false]);
  } finally {
    networkActivity.pendingCount -= 1;
  }
}

/** Replaces RCTNetworking, the native side of React Native's XMLHttpRequest, with Node's fetch. */
export default {
  addListener(eventName, listener) {
    emitter.on(eventName, listener);
    return {remove: () => emitter.off(eventName, listener)};
  },
  sendRequest(method, trackingName, url, headers, body, type, isIncremental, timeout, onCreated) {
    lastRequestId += 1;
    onCreated(lastRequestId);
    relayRequest(lastRequestId, url, {method, headers, body});
  },
  abortRequest() {},
};
