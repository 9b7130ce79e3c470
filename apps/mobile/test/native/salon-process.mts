import { smallSalon, TEST_PASSWORD } from '@salon/sandbox/small-salon';
import { pairStandIn } from '@salon/sandbox/terminal/pair-stand-in';
import { startTestServer } from '@salon/sandbox/test-server';

// The real server and a stand-in terminal for the jest-expo flows, whose runtime cannot host them.
const server = await startTestServer();
const salon = await smallSalon(server);
await pairStandIn(salon);
process.once('disconnect', () => void server.close().then(() => process.exit()));
process.send({ ...salon, url: server.url, password: TEST_PASSWORD });
