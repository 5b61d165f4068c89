import { Buffer } from 'node:buffer';
import { StringDecoder } from 'node:string_decoder';

import { DeviceEventEmitter } from 'react-native';

import { onAndroid } from './disk';

/** The calls made through React Native's own XMLHttpRequest, for a test to answer. */
export const requests = [];

/** One line of the server's streamed answer, as bytes. */
export const lineOf = value => Buffer.from(`${JSON.stringify(value)}\n`);

function record(id, method, url, data, incremental) {
  const emit = (event, ...details) => DeviceEventEmitter.emit(event, [id, ...details]);
  // Both platforms hold back half a character until the rest of it arrives.
  const decoder = new StringDecoder('utf8');
  let received = null;

  function write(bytes) {
    if (received === null) {
      emit('didReceiveNetworkResponse', 200, { 'content-type': 'application/x-ndjson' }, url);
    }
    const text = decoder.write(bytes);
    received = (received ?? '') + text;
    if (incremental) emit('didReceiveNetworkIncrementalData', text, received.length, -1);
  }

  function end(error = null) {
    if (!incremental && !error) emit('didReceiveNetworkData', received);
    emit('didCompleteNetworkResponse', error, false);
  }

  requests.push({ method, url, body: JSON.parse(data.string), write, end });
}

export const Networking = {
  addListener() {},
  removeListeners() {},
  abortRequest() {},
  sendRequest: onAndroid
    ? (method, url, id, _headers, data, _type, incremental) =>
        record(id, method, url, data, incremental)
    : ({ method, url, data, incrementalUpdates }, onStart) => {
        const id = requests.length + 1;
        onStart(id);
        record(id, method, url, data, incrementalUpdates);
      },
};
