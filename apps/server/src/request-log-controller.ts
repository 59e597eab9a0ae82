import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/**
 * Logs one line for each request, with its method, URL, address and status. Fastify's default writes two.
 * Headers and bodies, which hold the secrets, are never logged.
 */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(error: Error | null | undefined, request: FastifyRequest, reply: FastifyReply): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) reply.log.error({ ...fields, err: error }, 'Reply failed');
    else reply.log.info(fields, 'Request completed');
  }
}
