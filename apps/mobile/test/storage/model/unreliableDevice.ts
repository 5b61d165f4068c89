/**
 * Wraps a phone's storage for one run of the app. Calls take varying time, so that they overlap,
 * and one of them may fail or be the moment the app is killed.
 */
export function createUnreliableDevice(phone) {
  let plan = { delays: [0], fault: null };
  let calls = 0;
  const device = {
    killed: false,
    failedMethod: null,
    follow(nextPlan) {
      plan = nextPlan;
      calls = 0;
      device.failedMethod = null;
    },
  };

  async function wait(turn) {
    for (let left = plan.delays[turn % plan.delays.length]; left > 0; left -= 1) await null;
  }

  async function call(target, method, args) {
    const number = calls++;
    const fault = plan.fault?.atCall === number ? plan.fault.kind : null;
    await wait(number * 2);
    if (device.killed) throw new Error('injected');
    if (fault) device.failedMethod = method;
    if (fault === 'fail' || fault === 'killBefore') {
      // Unlike a transaction, a file can be left half written.
      if (method === 'write') await target.write(args[0], args[1].slice(0, 4));
      device.killed = fault === 'killBefore';
      throw new Error('injected');
    }
    const answer = await target[method](...args);
    if (fault === 'killAfter') device.killed = true;
    await wait(number * 2 + 1);
    if (device.killed) throw new Error('injected');
    return answer;
  }

  const wrap = (target, methods) =>
    Object.fromEntries(methods.map(method => [method, (...args) => call(target, method, args)]));

  return Object.assign(device, {
    storage: {
      keyValue: wrap(phone.keyValue, ['getAllKeys', 'getMany', 'setMany', 'removeMany']),
      imageFolder: wrap(phone.imageFolder, ['list', 'write', 'read', 'remove']),
    },
  });
}
