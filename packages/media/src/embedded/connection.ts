// oxlint-disable react/rules-of-hooks -- werift's use… functions build codec descriptions, and are not hooks.
import { isIPv4, isIPv6 } from "node:net";
import {
  RTCPeerConnection,
  RTCRtpCodecParameters,
  useAudioLevelIndication,
  useNACK,
  useOPUS,
  usePLI,
  useRepairedRtpStreamId,
  useSdesMid,
  useSdesRTPStreamId,
  useTransportWideCC,
  useTWCC,
  useVP8,
} from "werift";
import { ANY_ADDRESS, type Endpoint } from "./network";

/** `onCheck` hears the client's connectivity checks, which go on while it sends no media. */
export function openConnection(
  role: "publish" | "subscribe",
  { bind, ports }: Endpoint,
  onCheck?: () => void,
): RTCPeerConnection {
  const publish = role === "publish";
  return new RTCPeerConnection({
    // Otherwise werift asks a public STUN server.
    iceServers: [],
    iceUseDefaultStunServer: false,
    iceLite: true,
    // One socket for each protocol, however many interfaces the machine has.
    iceUseIpv4: isIPv4(bind) && bind !== ANY_ADDRESS,
    iceUseIpv6: isIPv6(bind),
    iceAdditionalHostAddresses: [bind],
    iceInterfaceAddresses: isIPv6(bind) ? { udp6: bind } : { udp4: bind },
    icePortRange: ports,
    iceUseTcp: true,
    iceFilterStunResponse() {
      onCheck?.();
      return true;
    },
    bundlePolicy: "max-bundle",
    bundleCandidates: "compatible",
    bandwidthEstimator: false,
    retransmissionHistory: { durationMs: 1000 },
    codecs: {
      audio: [useOPUS({ parameters: "minptime=10;useinbandfec=1;usedtx=1" })],
      video: [
        useVP8({ rtcpFeedback: [useNACK(), usePLI(), ...(publish ? [useTWCC()] : [])] }),
        new RTCRtpCodecParameters({ mimeType: "video/rtx", clockRate: 90_000 }),
      ],
    },
    headerExtensions: publish
      ? {
          audio: [useSdesMid(), useAudioLevelIndication()],
          video: [useSdesMid(), useSdesRTPStreamId(), useRepairedRtpStreamId(), useTransportWideCC()],
        }
      : { audio: [], video: [] },
  });
}

/** The local description as a client needs it. */
export function describe(connection: RTCPeerConnection, { advertise }: Endpoint): string {
  const sdp = connection.localDescription?.sdp ?? "";
  if (!sdp.includes("a=candidate:")) throw new Error("The media address or port could not be bound");
  return sdp
    // werift writes this in each section, and browsers read it only at session level.
    .replaceAll("a=ice-lite\r\n", "")
    .replace("t=0 0\r\n", "t=0 0\r\na=ice-lite\r\n")
    .replaceAll(
      /^a=candidate:(\S+) (\d+ \S+ \d+) \S+ (.*\r\n)/gm,
      (_line, foundation: string, head: string, tail: string) =>
        advertise
          .map((address, index) => `a=candidate:${index}${foundation.slice(0, 16)} ${head} ${address} ${tail}`)
          .join(""),
    );
}
