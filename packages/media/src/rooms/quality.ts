import { cameraLayers } from "@partners/contracts/media";

const TOP_LAYER = cameraLayers.length - 1;
const STEP_DOWN_MS = 1500;
const STEP_UP_MS = 10_000;
const POOR_MS = 5000;

/** What a peer's packet loss means: a mark for the others, and a ceiling on the layers that they receive. */
export class Quality {
  private lostAt = -Infinity;
  private loweredAt = -Infinity;
  private loweredTo = TOP_LAYER;
  private receivingLostAt = -Infinity;

  /** `layerInUse` is the largest that the peer receives, so that the first step down already sheds load. */
  noteLoss(direction: "sending" | "receiving", layerInUse: number, now: number): void {
    this.lostAt = now;
    if (direction === "sending") return;
    this.loweredTo = this.ceiling(now);
    this.receivingLostAt = now;
    if (now - this.loweredAt < STEP_DOWN_MS) return;
    this.loweredTo = Math.max(0, Math.min(this.loweredTo, layerInUse) - 1);
    this.loweredAt = now;
  }

  ceiling(now: number): number {
    return Math.min(TOP_LAYER, this.loweredTo + Math.floor((now - this.receivingLostAt) / STEP_UP_MS));
  }

  isPoor(now: number): boolean {
    return now - this.lostAt < POOR_MS;
  }

  isRecovering(now: number): boolean {
    return this.isPoor(now) || this.ceiling(now) < TOP_LAYER;
  }
}
