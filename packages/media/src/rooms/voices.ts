export const FORWARDED_VOICES = 4;
/** A voice must be this many decibels louder to displace one that is still talking. */
const MARGIN = 6;

interface Voice {
  peerId: string;
  loudness: number;
  /** Rises with every report of speech in the room; 0 for someone who has not spoken. */
  turn: number;
}

/** Chooses the voices to forward, and the active speaker, among the microphones that are on. */
export class Voices {
  speaker: string | null = null;
  private readonly voices = new Map<string, Voice>();
  private chosen: Voice[] = [];
  private turns = 0;

  get forwarded(): string[] {
    return this.chosen.map(({ peerId }) => peerId);
  }

  get talking(): boolean {
    return this.chosen.some(({ loudness }) => loudness > 0);
  }

  setMicrophone(peerId: string, on: boolean): void {
    if (on === this.voices.has(peerId)) return;
    if (on) this.voices.set(peerId, { peerId, loudness: 0, turn: 0 });
    else this.voices.delete(peerId);
    this.choose();
  }

  hear(peerId: string, loudness: number): void {
    const voice = this.voices.get(peerId);
    if (!voice) return;
    voice.loudness = loudness;
    if (loudness > 0) voice.turn = ++this.turns;
    this.choose();
  }

  private choose(): void {
    const ranked = (favoured: (voice: Voice) => boolean): Voice[] => {
      const strength = (voice: Voice): number => voice.loudness + (voice.loudness > 0 && favoured(voice) ? MARGIN : 0);
      return [...this.voices.values()].toSorted((a, b) => strength(b) - strength(a) || b.turn - a.turn);
    };
    this.chosen = ranked((voice) => this.chosen.includes(voice)).slice(0, FORWARDED_VOICES);
    const [loudest] = ranked(({ peerId }) => peerId === this.speaker);
    this.speaker = loudest && loudest.turn > 0 ? loudest.peerId : null;
  }
}
