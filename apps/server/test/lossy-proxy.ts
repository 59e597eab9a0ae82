import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { createSeededRandom } from '../../../dev/tools/seeded-random.ts';

/** Forwards to `targetUrl`, dropping the fraction `lossRate` of the requests and the same fraction of the replies. */
export async function startLossyProxy(targetUrl: string, seed: number) {
  const random = createSeededRandom(seed);
  const isLost = () => random.getFraction() < proxy.lossRate;
  const server = createServer((incoming, outgoing) => {
    if (isLost()) return outgoing.destroy();
    const forwarded = request(
      targetUrl + incoming.url,
      { method: incoming.method, headers: incoming.headers },
      (reply) => {
        if (isLost()) reply.resume().on('end', () => outgoing.destroy());
        else reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers));
      },
    );
    incoming.pipe(forwarded.on('error', () => outgoing.destroy()));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxy = {
    url: `http://127.0.0.1:${server.address().port}`,
    lossRate: 0,
    stop: () => server.close().closeAllConnections(),
  };
  return proxy;
}
