import { LOOPBACK_HOST, PORTS } from '../ports';
import { startLoopbackServer, type Service } from './service';

/** Google's client libraries look for a cloud metadata server. These variables keep that search on loopback. */
export const METADATA_STUB_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${LOOPBACK_HOST}:${PORTS.metadataStub}`,
};

export function startMetadataStub(): Promise<Service> {
  return startLoopbackServer(PORTS.metadataStub, (_request, response) => response.writeHead(404).end());
}
