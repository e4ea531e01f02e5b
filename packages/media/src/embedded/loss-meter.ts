const LOSSY_SHARE = 0.03;
const LOSSY_PACKETS = 3;
/** The weight that one reading keeps in the next, since reports of loss arrive unevenly. */
const MEMORY = 0.5;

export class LossMeter {
  packets = 0;
  lost = 0;

  /** To be read about once a second. */
  isLossy(): boolean {
    const lossy = this.lost >= LOSSY_PACKETS && this.lost >= this.packets * LOSSY_SHARE;
    this.packets *= MEMORY;
    this.lost *= MEMORY;
    return lossy;
  }
}
