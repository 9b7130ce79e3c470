import { serve } from '../../src/cli/serve';
import { readConfig } from '../../src/config';

// The server as `start` runs it, except that it waits seconds for a terminal and not minutes.
await serve(readConfig(process.env), {
  readerTimings: { sendWithinMs: 2_000, paymentMs: 3_000, pollMs: 100, confirmMs: 200 },
});
