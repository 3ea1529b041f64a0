// The only fake on the server: a clock that tests can move on, in their own process or in a child.
const realNow = Date.now;
let skippedMs = Number(process.env.CLOCK_SKIPPED_MS ?? 0);
Date.now = () => realNow() + skippedMs;

export const skipTime = (ms) => (skippedMs += ms);

if (process.env.CLOCK_TAKES_MESSAGES) {
  process.on('message', (ms) => process.send(skipTime(ms)));
  process.channel.unref();
}
