import { ApiError } from '../entities/apiError';
import { REQUEST_TIMEOUT_MS } from './api';
import type { ServerSocket } from './serverTransport';

/**
 * Runs `emit`, which calls `emitWithAck`, and returns the acknowledgement. Rejects with a transient `ApiError` when the
 * socket is disconnected or the acknowledgement times out, so Socket.IO's own send buffer never acts as a second queue.
 */
export async function requestOverSocket<Acknowledgement>(
  socket: ServerSocket,
  emit: (socket: ReturnType<ServerSocket['timeout']>) => Promise<Acknowledgement>,
): Promise<Acknowledgement> {
  if (!socket.connected) throw new ApiError({ code: 'no_connection', status: null });
  try {
    return await emit(socket.timeout(REQUEST_TIMEOUT_MS));
  } catch {
    throw new ApiError({ code: socket.connected ? 'timeout' : 'no_connection', status: null });
  }
}
