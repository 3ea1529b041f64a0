/** Takes the WebSocket's place, and replays whatever frames a test gives it. */
export class ScriptedSocket {
  static current = null;
  readyState = 1;

  constructor() {
    ScriptedSocket.current = this;
    setImmediate(() => this.onopen?.());
  }

  static play(...frames) {
    for (const frame of frames) ScriptedSocket.current.onmessage({ data: JSON.stringify(frame) });
  }

  send(text) {
    ScriptedSocket.lastSent = JSON.parse(text);
  }

  close() {}
}
