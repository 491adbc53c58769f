import {Socket} from 'node:net';

/**
 * pg corks its socket while it writes a statement. Uncorking late sends all the statements of one
 * turn of the event loop with one system call.
 */
export class BatchingSocket extends Socket {
  uncork() {
    setImmediate(() => super.uncork());
  }
}
