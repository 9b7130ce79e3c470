import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** Stands in for android-sms-gateway's local server: it queues by id, and refuses a repeat. */
export async function startTextGateway() {
  const login = { username: 'sms', password: 'stand-in gateway password' };
  const messages = new Map();
  const http = createServer(async (request, response) => {
    const answer = (status, body = {}) => response.writeHead(status).end(JSON.stringify(body));
    if (request.headers.authorization !== `Basic ${btoa(`${login.username}:${login.password}`)}`)
      return answer(401);
    if (request.method === 'GET') {
      const message = messages.get(request.url.replace('/message/', ''));
      return answer(message ? 200 : 404, message);
    }
    if (request.url !== '/message') return answer(404);
    const posted = await json(request);
    if (messages.has(posted.id)) return answer(409);
    messages.set(posted.id, { ...posted, state: 'Pending' });
    if (gateway.losesReplies) return request.socket.destroy();
    return answer(202, messages.get(posted.id));
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  const gateway = {
    settings: { ...login, url: `127.0.0.1:${http.address().port}/message` },
    messages,
    losesReplies: false,
    close: () => void http.close().closeAllConnections(),
  };
  return gateway;
}
