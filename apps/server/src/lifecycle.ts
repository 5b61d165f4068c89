type Stop = () => Promise<void>;

/** Runs a server as this process: a failed start says why, and a signal stops it in good order. */
export async function runUntilSignalled(start: () => Promise<Stop>): Promise<never> {
  // The listeners stay, since npm and a terminal can each deliver the same signal.
  const signalled = new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  const stop = await Promise.race([start(), signalled.then(() => undefined)]).catch(
    (error: Error) => {
      process.stderr.write(`Wingline's server did not start. ${error.message}\n`);
      process.exit(1);
    }
  );
  await signalled;
  await stop?.();
  process.exit(0);
}
