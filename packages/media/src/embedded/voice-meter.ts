/** RTP states a level in decibels below full scale, down to this. */
const SILENCE = 127;
const SPEECH = 50;
/** Packets of 20 ms: a click is not speech. */
const ONSET_PACKETS = 3;
const PAUSE_MS = 600;
const REPORT_MS = 400;

export class VoiceMeter {
  private packets = 0;
  private sum = 0;
  private spokeAt = -Infinity;
  private reportedAt: number | undefined;

  constructor(private readonly report: (loudness: number) => void) {}

  /** The start of speech is reported at once, since the voice may not be forwarded until then. */
  hear(level: number, now: number): void {
    if (level > SPEECH) return;
    this.packets++;
    this.sum += SILENCE - level;
    this.spokeAt = now;
    if (this.packets < ONSET_PACKETS || now - (this.reportedAt ?? -Infinity) < REPORT_MS) return;
    this.report(Math.round(this.sum / this.packets));
    this.reportedAt = now;
    this.packets = this.sum = 0;
  }

  tick(now: number): void {
    if (now - this.spokeAt < PAUSE_MS) return;
    if (this.reportedAt !== undefined) this.report(0);
    this.reportedAt = undefined;
    this.packets = this.sum = 0;
  }
}
