import { waitUntil } from '@engawa/test-support/polling';
import type { Page } from '@playwright/test';

declare global {
  interface Window {
    latestPeerConnection: RTCPeerConnection;
  }
}

/** Exposes the page's next peer connections to the functions below. */
export async function observePeerConnection(app: Page, overrides: RTCConfiguration): Promise<void> {
  await app.evaluate((configurationOverrides) => {
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super({ ...configuration, ...configurationOverrides });
        window.latestPeerConnection = this;
      }
    };
  }, overrides);
}

function readStats<Stats>(app: Page, statsType: RTCStatsType): Promise<Stats[]> {
  return app.evaluate(async (type) => {
    const report = await window.latestPeerConnection.getStats();
    return ([...report.values()] as (RTCStats & Stats)[]).filter((stats) => stats.type === type);
  }, statsType);
}

async function readInboundAudio(app: Page) {
  const [stats] = await readStats<RTCInboundRtpStreamStats>(app, 'inbound-rtp');
  return { energy: stats?.totalAudioEnergy ?? 0, seconds: stats?.totalSamplesDuration ?? 0 };
}

/** Returns the energy of the next 1.5 seconds of received audio. Silence is close to 0. */
export async function measureReceivedEnergy(app: Page): Promise<number> {
  const start = await readInboundAudio(app);
  await waitUntil(async () => (await readInboundAudio(app)).seconds >= start.seconds + 1.5);
  return (await readInboundAudio(app)).energy - start.energy;
}

export async function listLocalCandidateTypes(app: Page): Promise<string[]> {
  const candidates = await readStats<{ candidateType: string }>(app, 'local-candidate');
  return [...new Set(candidates.map(({ candidateType }) => candidateType))];
}

/** An ICE restart changes the result on both sides. */
export function readRemoteIceUsername(app: Page): Promise<string | undefined> {
  return app.evaluate(
    () => window.latestPeerConnection.remoteDescription?.sdp.match(/a=ice-ufrag:(\S+)/)?.[1],
  );
}

export function readMicrophoneState(app: Page): Promise<MediaStreamTrackState | undefined> {
  return app.evaluate(() => window.latestPeerConnection.getSenders()[0]?.track?.readyState);
}
