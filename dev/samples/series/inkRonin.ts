import { figure, INK } from '../drawing/figure';
import { display, write } from '../drawing/lettering';
import { box, many, oval, type Pen } from '../drawing/pen';
import {
  blades,
  crags,
  halftone,
  hill,
  sky,
  speedLines,
} from '../drawing/scenery';
import type { Series } from './series';

const PAPER = '#f6f1e7';
const RED = '#d8232a';

const ronin = `
  ink #f6f1e7 M20 40C110 10 170 90 300 20C270 80 220 92 180 92Q240 120 310 100C220 180 120 90 20 85Z
  flat #14121f M-72 270L-165 560L-120 572L-140 612H-70L-62 570L5 410L75 570L110 572L112 612H185L152 562L180 545L75 270Z
  flat #14121f M-40 50L-115 88L-185 250L-130 310L-78 240L-80 300H84L80 235L190 300L215 240L120 92L40 50Z
  line:4 #f6f1e7 M-42 85L18 200L52 88M18 200L-8 256M-84 140L-78 236M84 140L80 232M-42 325L-112 535M-14 330L-66 510M42 325L128 530
  ink #f6f1e7 M-72 262L76 256L78 280L-74 286Z
  limb:10 #14121f M50 272L255 375
  ink #fff M-168 300Q-270 420 -410 490Q-285 448 -156 312Z
  limb:12 #14121f M-160 300L-112 240M-184 290L-142 324
  ink #f6f1e7 ${oval(-142, 276, 17)}M-40 -14H40Q38 48 0 60Q-38 48 -40 -14Z
  flat* #14121f M6 16L34 6L30 19Z
  ink #f6f1e7 M-52 40Q0 58 52 36L58 68Q0 104 -58 70Z
  ink #e9d9b4 M-178 8L-6 -98L174 -22Q0 14 -178 8Z
  line:3 #14121f ${many(9, rib => `M-6 -98L${rib * 36 - 146} ${8 - rib * 3}`)}`;

const crane = `
  line:6 #14121f M-190 95L-370 160M-190 105L-355 190
  ink #fff M-110 80Q-40 190 -110 310L-128 262L-152 286L-160 232L-186 244L-180 100Z
  ink #14121f M-180 70L-275 86L-245 104L-268 128L-175 116Z
  ink #fff M8 -12C-40 -24 -36 40 -90 44Q-180 36 -215 98C-120 150 -50 100 -28 50Q-18 14 12 12Z
  ink #14121f M-150 50L-290 -20L-252 -34L-330 -92L-280 -96L-345 -170L-286 -156L-322 -240L-150 -130Z
  ink #fff M-88 54C-70 -70 -150 -150 -272 -196L-238 -128L-262 -122L-214 -72L-232 -60L-170 58Z
  line:3 #14121f M-120 10L-190 -36M-118 -30L-200 -96M-130 -78L-210 -142
  ink #e9d9b4 M14 -6L88 6L14 8Z
  flat #d8232a ${oval(-6, -13, 14, 8)}
  flat #14121f ${oval(0, 1, 4)}`;

const koi = `
  ink #f6f1e7 M40 400C-40 430 -130 450 -190 560C-110 530 -70 540 -30 500C-40 560 -20 600 -40 660C50 590 80 500 70 410Z
  ink* #f6f1e7 M70 50C150 50 210 110 225 190C160 180 100 160 72 110Z
  line:3* #14121f M85 75Q160 100 205 172M85 95Q130 120 160 166
  line:3 #14121f M45 420Q-60 470 -150 530M55 430Q20 520 -18 610
  ink #fff M0 -85C70 -80 100 20 112 130C122 240 110 340 68 430L32 412C40 320 -20 270 -62 190C-110 90 -85 -80 0 -85Z
  flat #d8232a M-30 -40C10 -70 50 -30 42 20C10 60 -50 30 -30 -40ZM-80 110C-30 60 60 110 104 76Q122 170 112 240C60 270 30 190 -46 216Q-76 170 -80 110Z
  flat #14121f M14 305Q60 280 102 316Q92 372 76 402Q40 380 14 305Z
  line:3 #14121f ${many(
    20,
    at =>
      `M${(at % 4) * 34 - 62 + Math.floor(at / 4) * 9} ${
        100 + Math.floor(at / 4) * 30
      }q17 26 34 0`,
  )}
  line:4* #14121f M22 -78Q70 -130 110 -84M70 30Q56 58 30 66
  ink* #fff ${oval(54, -18, 10)}
  flat* #14121f ${oval(54, -20, 7)}`;

/** Rows of ringed fans, the old pattern for the sea. */
function waves(pen: Pen, top: number) {
  for (let row = 0; top + row * 55 < 1620; row++) {
    for (let x = (row % 2) * 100; x <= 1100; x += 200) {
      const y = top + row * 55;
      pen.fill(PAPER, oval(x, y, 104));
      pen.line(
        INK,
        10,
        many(4, ring => oval(x, y, 104 - ring * 25)),
      );
    }
  }
}

export const inkRonin: Series = {
  publisher: 'Paper Lantern',
  year: 2023,
  isManga: true,
  paper: '#fff',
  accent: PAPER,
  masthead(pen, story) {
    const style = {
      color: INK,
      edge: PAPER,
      weight: 3,
      slant: 0.12,
      stretch: 1.75,
      gap: 1.3,
    };
    pen.fill(INK, box(310, 0, 420, 64));
    write(pen, story.toUpperCase(), [520, 36], 'bold 32px serif', PAPER, 380);
    display(pen, 'INK', [520, 146, 9], style);
    display(pen, 'RONIN', [500, 312, 13.5], style);
  },
  traveller: ronin,
  cast: { ronin, crane, koi },
  script: `
    crane: You have walked for three days. Where to?
    ronin: To the place where my brush ran dry.
    crane: That is a sword.
    ronin: It was a brush when I set out.
    The wind drops. The water goes still.
    koi! SPLASH!
    koi: Nobody crosses here without paying.
    ronin: I have no coin.
    koi: Then pay with one perfect stroke.
    crane: Careful. The last traveller is still trying.
    He breathes in. A cloud passes.
    He breathes out.
    ronin! SHING!
    For a moment, nothing at all.
    koi: You missed.
    ronin: Look at the sun.
    crane! KRAA!
    A thin black line runs from sky to shore.
    koi: A hundred years, and no one thought to draw a road.
    ronin: Will it bear my weight?
    koi: Until the ink dries.
    crane: Then I suggest that we run.
    ronin! DASH!
    Behind them, the road fades to paper.`,
  issues: [
    {
      story: 'The Red Sun Road',
      summary:
        'A painter turned swordsman walks east, with a crane who will not stop talking.',
      setting(pen) {
        sky(pen, PAPER, PAPER);
        halftone(pen, '#14121f40', 500, 1300);
        pen.fill(RED, oval(520, 740, 390));
        crags(pen, '#a9a5a3', 1190, 190);
        crags(pen, '#dcd6cc', 1290, 130);
        hill(pen, INK, 1370, 60);
        blades(pen, INK, 60, 400);
      },
      action(pen) {
        figure(pen, crane, [230, 570, 0.5, -14]);
        figure(pen, crane, [930, 510, 0.32, -20]);
        figure(pen, ronin, [530, 650, 1.22]);
      },
    },
    {
      story: 'The Ferry Keeper',
      summary:
        'The only way over the strait is past a carp as old as the tide.',
      setting(pen) {
        sky(pen, RED, '#a3121f');
        speedLines(pen, INK, 520, 810);
        pen.fill(INK, oval(520, 810, 340));
        pen.within(oval(520, 810, 340), () =>
          halftone(pen, '#55505c', 600, 1160),
        );
        waves(pen, 1240);
      },
      action(pen) {
        figure(pen, koi, [660, 600, 1.25, 32]);
        waves(pen, 1350);
        figure(pen, crane, [205, 560, 0.44, -4]);
      },
    },
  ],
};
