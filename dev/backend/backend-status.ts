import { z } from 'zod';

import { isPortInUse, startLoopbackServer, type Service } from './service';
import { getServiceOrigin, PORTS } from '../ports';

const backendStatusSchema = z.object({ loopback_only: z.boolean() });
type BackendStatus = z.infer<typeof backendStatusSchema>;

/** Tells other processes that the backend is ready, and how it is configured. */
export function serveBackendStatus(status: BackendStatus): Promise<Service> {
  return startLoopbackServer(PORTS.backendStatus, (_request, response) => response.end(JSON.stringify(status)));
}

/** Returns null when no backend is ready. */
export async function fetchBackendStatus(): Promise<BackendStatus | null> {
  if (!(await isPortInUse(PORTS.backendStatus))) return null;
  const response = await fetch(getServiceOrigin('backendStatus'));
  return backendStatusSchema.parse(await response.json());
}
