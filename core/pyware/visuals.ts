import type { ByteReader } from './ByteReader';
import { checkLimit } from './refusal';

/** A run of counts on which a visual lies in one place, in the file's units. */
export type Showing = {
  fromCount: number;
  toCount: number;
  x1: number;
  y1: number;
  x2: number;
  y2: number;
  milliradians: number;
};

/** A prop, a floor cover or a text box. */
export type Visual = { text: string; flat: boolean; showings: Showing[] };

/** Gathers the visuals that each frame lists into one entry for each. */
export class VisualCollector {
  private readonly byKey = new Map<string | number, Visual>();
  private showingCount = 0;

  get visuals(): Visual[] {
    return [...this.byKey.values()];
  }

  readFrame(reader: ByteReader, count: number): void {
    for (let left = reader.u16(); left > 0; left--) {
      const id = reader.u16();
      reader.claim(4); // The shape and who carries it.
      const x1 = reader.i32();
      const y1 = reader.i32();
      const x2 = reader.i32();
      const y2 = reader.i32();
      const flat = reader.i32() === 0;
      const milliradians = reader.i32();
      const { showings } = this.visual(id, reader.text(), flat);

      const last = showings.at(-1);
      if (
        last?.toCount === count - 1 &&
        last.x1 === x1 &&
        last.y1 === y1 &&
        last.x2 === x2 &&
        last.y2 === y2 &&
        last.milliradians === milliradians
      ) {
        last.toCount = count;
      } else {
        checkLimit('prop positions', ++this.showingCount);
        showings.push({
          fromCount: count,
          toCount: count,
          x1,
          y1,
          x2,
          y2,
          milliradians,
        });
      }
    }
  }

  private visual(id: number, text: string, flat: boolean): Visual {
    const key = text ? `${id} ${text}` : id;
    let visual = this.byKey.get(key);
    if (!visual) {
      visual = { text, flat, showings: [] };
      checkLimit('props and text boxes', this.byKey.set(key, visual).size);
    }
    return visual;
  }
}
