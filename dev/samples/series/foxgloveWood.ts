import { figure } from '../drawing/figure';
import { write } from '../drawing/lettering';
import { box, many, oval, type Pen, type Place } from '../drawing/pen';
import { halftone, hill, orb, sky, specks } from '../drawing/scenery';
import type { Series } from './series';

const foxHead = `
  flat* #e8662a M20 -62Q60 -140 108 -165Q128 -90 98 -20Z
  flat* #46222a M52 -62Q72 -112 98 -130Q106 -86 90 -44Z
  flat #f47b30 M0 -78Q85 -78 104 -14L138 30Q70 66 0 108Q-70 66 -138 30L-104 -14Q-85 -78 0 -78Z
  flat* #fff4df M138 30Q80 -6 42 22Q18 46 0 108Q80 92 138 30Z
  flat* #2c1820 M28 6Q46 -22 72 -10Q56 14 28 6Z${oval(0, 98, 17, 13)}
  flat* #fff ${oval(50, -7, 4)}`;

const fox = `
  flat #d9552a M60 440C260 470 350 320 280 130C240 260 150 250 90 330Z
  flat #fff4df M280 130Q312 215 304 285L276 262L262 292L240 262L208 238Q258 200 280 130Z
  flat #e8662a M-70 50C-100 160 -90 220 -130 310Q-165 420 -90 445H100Q170 420 130 310C90 220 100 160 70 50Z
  flat #fff4df M-68 70Q-74 190 0 285Q74 190 68 70Z
  flat* #c4481f M72 250Q80 340 62 445H84Q104 340 72 250Z
  flat* #46222a M14 335L66 320L56 420Q78 430 72 450H18Z
  flat #2f8f83 M-78 62Q0 110 78 62L84 104Q0 156 -84 104ZM-70 100L-140 200L-96 218L-30 120Z
  ${foxHead}`;

const leapingFox = `
  flat #d9552a M-350 90C-430 -40 -540 -20 -640 -110C-630 60 -500 170 -350 130Z
  flat #fff4df M-640 -110Q-590 -68 -535 -50L-560 -24L-538 0L-575 8L-572 56Q-632 -14 -640 -110Z
  line:28 #46222a M20 190L130 215L170 270M-20 210L60 270L80 330M-400 250L-520 290M-350 260L-440 345
  flat #e8662a M-40 0C-150 40 -290 -10 -365 80Q-400 150 -420 240L-340 280L-250 180Q-150 200 -20 230L45 180Q70 120 50 50Z
  flat #fff4df M55 70Q70 150 20 190Q-50 160 -60 70Z
  flat #2f8f83 M-84 50Q0 110 70 66L68 104Q-20 150 -96 88ZM-80 50Q-150 -40 -250 -40L-232 6Q-150 10 -90 88Z
  ${foxHead}`;

const owl = `
  flat #6b3f33 M-128 -128Q-70 -92 0 -98Q70 -92 128 -128Q150 -40 136 30C190 170 110 320 0 330C-110 320 -190 170 -136 30Q-150 -40 -128 -128Z
  flat #f2d3a0 ${oval(0, 190, 100, 128)}
  line:6* #b9773f ${many(
    8,
    at => `M${(at % 2) * 36 + 5} ${130 + Math.floor(at / 2) * 40}q13 22 26 0`,
  )}
  flat* #46222a M134 50C205 150 170 290 92 350C104 260 60 140 134 50Z
  line:5* #b9773f M135 120Q150 200 120 280M115 150Q124 200 116 230
  flat* #fff4df ${oval(56, 0, 70, 74)}
  flat* #f7b32b ${oval(56, 0, 44)}
  flat* #2c1820 ${oval(54, 0, 28)}M0 -30Q50 -96 134 -112Q80 -62 0 -14Z
  flat #fff ${oval(44, -11, 9)}${oval(-64, -11, 9)}
  flat #e8662a M0 18L19 42L0 88L-19 42Z
  line:13* #f7b32b M28 318V350M46 314L50 348M63 308L71 342`;

const toadstool = `
  flat #fff4df M-16 0H16L24 95H-24Z
  flat #d6362f M-80 14C-70 -80 70 -80 80 14Q0 32 -80 14Z
  flat #fff4df ${oval(-36, -10, 11)}${oval(6, -34, 9)}${oval(40, -4, 12)}`;

function pines(pen: Pen, color: string, y: number, size: number) {
  const tree = many(
    5,
    tier => `M0 ${tier * 50 - 330}l${40 + tier * 14} 130h${-80 - tier * 28}Z`,
  );
  for (let x = 0; x < 1080; x += pen.between(80, 150) * size) {
    pen.at([x, y, size * pen.between(0.7, 1.2)], () => pen.fill(color, tree));
  }
  hill(pen, color, y - 10, 0);
}

function fern(pen: Pen, color: string, place: Place) {
  const leaves = many(10, pair => {
    const reach = 110 - pair * 10;
    return `M0 ${-40 - pair * 40}q${reach / 3} -58 ${reach} -54q${
      -reach / 4
    } 50 ${-reach} 54Z`;
  });
  figure(pen, `flat* ${color} ${leaves}\nline:7 ${color} M0 0V-430`, place);
}

function undergrowth(pen: Pen, far: string, near: string) {
  for (const side of [-1, 1]) {
    fern(pen, far, [500 + side * 470, 1480, 1.25, side * -6]);
    fern(pen, near, [500 + side * 520, 1540, 1, side * -38]);
  }
}

export const foxgloveWood: Series = {
  publisher: 'Acorn Press',
  year: 2024,
  paper: '#fffaf0',
  accent: '#fbe3ae',
  masthead(pen, story) {
    pen.line('#fff4df', 4, box(24, 24, 952, 1452));
    write(pen, story, [540, 112], 'italic 54px serif', '#fbe3ae', 460);
    for (const [drop, color] of [
      [8, '#2c1820'],
      [0, '#fff4df'],
    ] as const) {
      write(
        pen,
        'Foxglove',
        [500, 272 + drop],
        'italic bold 210px serif',
        color,
        840,
      );
      write(
        pen,
        'Wood',
        [730, 415 + drop],
        'italic bold 130px serif',
        color,
        330,
      );
    }
  },
  traveller: fox,
  cast: { fox, owl },
  script: `
    fox: Owl! Are you awake?
    owl: I am now.
    fox: Somebody has taken the path. It was here yesterday.
    owl: Paths do not wander off, as a rule.
    But this one had, and it had left no note.
    fox! SNORT!
    fox: It smells of moss, and a little of Tuesday.
    owl: Then it went toward the brook. Follow me.
    owl! HOOT!
    They pass the old oak, and then pass it again.
    fox: Are we lost?
    owl: We are thorough.
    fox! CRACK!
    The whole wood holds its breath.
    fox: Sorry. That was a twig.
    owl: Look down. What are you standing on?
    fox: Leaves. And under the leaves...
    fox! RUSTLE!
    There it lies, just where it has always been.
    owl: It was only tucked in for the night.
    fox: Should we wake it?
    owl: Let it sleep. I know another way home.
    And so they take the long way, which is best.`,
  issues: [
    {
      story: 'The Borrowed Moon',
      summary: 'On the brightest night of summer, a young fox cannot sleep.',
      setting(pen) {
        sky(pen, '#0d2b3a', '#1c6a63', '#8cc084');
        halftone(pen, '#0d2b3a', 620, 0);
        orb(pen, '#fdeeb8', 500, 770, 280);
        pines(pen, '#2b7a68', 1130, 0.9);
        pines(pen, '#17504c', 1270, 0.8);
        hill(pen, '#0d2f35', 1310, 70);
        specks(pen, '#fdeeb8bb', 60, 6);
      },
      action(pen) {
        figure(pen, fox, [480, 760, 1.3]);
        undergrowth(pen, '#5fae7b', '#a7d489');
        figure(pen, toadstool, [240, 1290, 0.75, -8]);
      },
    },
    {
      story: 'Who Goes There?',
      summary:
        'The leaves are down, and Owl has appointed herself night watch.',
      setting(pen) {
        sky(pen, '#7d2432', '#dd6b2f', '#f9cf6b');
        halftone(pen, '#7d2432', 680, 0);
        pines(pen, '#e08a3c', 1150, 1.5);
        specks(pen, '#ffe2a0', 50, 6);
        pines(pen, '#cf6a30', 1350, 0.9);
        pines(pen, '#8f3330', 1500, 0.8);
      },
      action(pen) {
        pen.fill('#35191f', 'M0 1190Q400 1220 1000 1120V1160Q500 1280 0 1290Z');
        fern(pen, '#f7b32b', [-20, 820, 0.8, 32]);
        fern(pen, '#8f2430', [1020, 860, 0.9, -24]);
        figure(pen, owl, [480, 700, 1.5]);
        undergrowth(pen, '#5b1f2b', '#f7b32b');
      },
    },
    {
      story: 'First Snow',
      summary: 'Overnight, somebody has painted the whole wood white.',
      setting(pen) {
        sky(pen, '#33448c', '#8fa6dc', '#fbd5d0', '#fbd5d0');
        halftone(pen, '#33448c', 560, 0);
        orb(pen, '#fff4df', 380, 620, 90);
        pines(pen, '#a9b4e0', 1160, 1);
        pines(pen, '#5666ab', 1260, 0.7);
        hill(pen, '#dfe6fa', 1240, -90);
        hill(pen, '#fff', 1350, 160);
        specks(pen, '#ffffffdd', 170, 8);
      },
      action(pen) {
        figure(pen, leapingFox, [760, 830, 1.1, 8]);
        undergrowth(pen, '#33448c', '#8fa6dc');
      },
    },
  ],
};
