import { DeviceEventEmitter } from 'react-native';

import { onAndroid } from './disk';

/** The calls made through React Native's own XMLHttpRequest, for a test to answer. */
export const requests = [];

function record(id, method, url, data, incremental) {
  const emit = (event, ...details) => DeviceEventEmitter.emit(event, [id, ...details]);
  let sent = '';

  function writeLine(value) {
    const line = `${JSON.stringify(value)}\n`;
    if (!sent)
      emit('didReceiveNetworkResponse', 200, { 'content-type': 'application/x-ndjson' }, url);
    sent += line;
    if (incremental) emit('didReceiveNetworkIncrementalData', line, sent.length, -1);
  }

  function end(value) {
    writeLine(value);
    if (!incremental) emit('didReceiveNetworkData', sent);
    emit('didCompleteNetworkResponse', null, false);
  }

  requests.push({ method, url, body: JSON.parse(data.string), writeLine, end });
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
