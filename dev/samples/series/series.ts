import type { Pen } from '../drawing/pen';

export interface Issue {
  /** The story's name, on the cover. */
  story: string;
  summary: string;
  /** The place, behind the cover and behind every panel. */
  setting(pen: Pen): void;
  /** What happens there on the cover. */
  action(pen: Pen): void;
}

export interface Series {
  publisher: string;
  year: number;
  isManga?: boolean;
  paper: string;
  /** For captions, sound effects and the issue box. Ink must show on it. */
  accent: string;
  /** It leaves the top corners clear for the shelf's badge and heart. */
  masthead(pen: Pen, story: string): void;
  /** The figure seen far off, under a caption. */
  traveller: string;
  /** Figures, by the names that the script uses. */
  cast: Record<string, string>;
  /** A panel a line: `name: speech`, `name! SOUND`, or else a caption. */
  script: string;
  /** A double page, two stages wide. */
  centrefold?(pen: Pen): void;
  issues: Issue[];
}
