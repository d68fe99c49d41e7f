import type { HttpBindings } from '@hono/node-server';

/** Destroys the socket. Hono requires a response, which never reaches the client. */
export function dropConnection({ incoming }: HttpBindings): Response {
  incoming.socket.destroy();
  return new Response(null, { status: 502 });
}
