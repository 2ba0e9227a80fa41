import {setImmediate as flushMicrotasks} from 'node:timers/promises';
import WebSocket from 'ws';
import type {Socket, SocketHandlers} from '../../../src/platform/types';
import type {Environment} from '../Environment';
import {AppProcess} from './AppProcess';

const FAULT_PROBABILITY = 0.25;
const MESSAGE_FAULTS = [
  'lostMessage',
  'repeatedMessage',
  'delayedMessage',
] as const;

/** A real socket to the server. Its events wait until the simulation delivers them. */
export class FaultySocket implements Socket {
  private readonly appProcess = AppProcess.getCurrent();
  private readonly messages: string[] = [];
  private webSocket: WebSocket | null = null;
  private isClosed = false;

  constructor(
    private readonly url: string,
    private readonly handlers: SocketHandlers,
    private readonly environment: Environment,
  ) {}

  send(message: string): void {
    this.webSocket?.send(message);
  }

  close(): void {
    this.isClosed = true;
    this.webSocket?.terminate();
  }

  /** Returns false if it delivered the close event, which is the last. */
  async deliverEvents(): Promise<boolean> {
    if (!this.isClosed) {
      await this.receiveMessages();
    }
    const {isClosed} = this;
    if (isClosed) {
      this.appProcess.runTask(this.handlers.onClose);
    } else {
      this.messages.splice(0).forEach(message => this.deliverMessage(message));
    }
    await flushMicrotasks();
    return !isClosed;
  }

  private async receiveMessages(): Promise<void> {
    if (this.webSocket) {
      // The pong follows every message that the server has sent so far.
      this.webSocket.ping();
      await waitForEventOrClose(this.webSocket, 'pong');
      return;
    }
    this.webSocket = new WebSocket(this.url)
      .on('open', () => this.appProcess.runTask(this.handlers.onOpen))
      .on('message', data => this.messages.push(String(data)))
      .on('close', () => this.close())
      // Each error is followed by a close event.
      .on('error', () => {});
    await waitForEventOrClose(this.webSocket, 'message');
  }

  private deliverMessage(message: string): void {
    const {random, run} = this.environment;
    const fault = random.pickBoolean(FAULT_PROBABILITY)
      ? random.pickItem(MESSAGE_FAULTS)
      : null;
    if (fault) {
      run.countFault(fault);
    }
    if (fault === 'repeatedMessage' || fault === 'delayedMessage') {
      this.messages.push(message);
    }
    if (fault === 'repeatedMessage' || fault === null) {
      this.appProcess.runTask(() => this.handlers.onMessage(message));
    }
  }
}

function waitForEventOrClose(
  webSocket: WebSocket,
  eventName: 'message' | 'pong',
): Promise<void> {
  return new Promise(resolve => {
    function handleEvent(): void {
      webSocket.off(eventName, handleEvent).off('close', handleEvent);
      resolve();
    }
    webSocket.on(eventName, handleEvent).on('close', handleEvent);
  });
}
