import { figure } from '../drawing/figure';
import { display, write } from '../drawing/lettering';
import { many, oval, type Pen } from '../drawing/pen';
import {
  blades,
  crags,
  halftone,
  sky,
  specks,
  sunburst,
} from '../drawing/scenery';
import type { Series } from './series';

const whale = `
  flat #0b2a55 M250 -50C200 -150 -60 -170 -260 -100C-400 -50 -500 -40 -570 -150Q-500 -200 -490 -290Q-570 -260 -605 -205Q-660 -240 -750 -220Q-710 -150 -630 -130C-590 60 -380 170 -120 180C80 186 240 90 250 -50Z
  flat #bfeaf0 M248 -26C160 10 70 50 -20 44C-140 60 -260 130 -380 128Q-260 176 -120 180C80 186 226 100 248 -26Z
  line:4 #4f9dbd ${many(
    4,
    pleat =>
      `M${226 - pleat * 18} ${10 + pleat * 22}Q60 ${104 + pleat * 24} ${
        -130 - pleat * 30
      } ${92 + pleat * 21}`,
  )}
  flat #17477f M235 -72C160 -150 -60 -160 -260 -100C-60 -124 110 -116 235 -72Z
  flat #0b2a55 M-70 60C-80 190 -170 290 -290 330C-250 240 -220 160 -190 60Z
  line:5 #7fd4e0 M-74 100C-96 200 -180 286 -282 324M-24 -10Q0 -28 24 -8
  flat #7fd4e0 ${many(7, spot =>
    oval(60 + spot * 24, -62 + (spot % 3) * 13, 5),
  )}
  flat #fff ${oval(0, 6, 13, 10)}
  flat #14121f ${oval(3, 8, 7)}`;

const submarine = `
  flat #fff6c02c M130 0L1700 -380V380Z
  ink #f2542d M-130 0L-205 -62V62ZM-45 -70L-35 -125H35L48 -70Z
  limb:10 #ffc933 M0 -130V-170H30
  ink #ffc933 ${oval(0, 0, 158, 84)}
  flat #e08a1e M-154 20Q0 84 154 20C115 106 -115 106 -154 20Z
  ink #c9f8ff ${oval(-78, -6, 17)}${oval(-16, -6, 17)}${oval(76, -6, 40)}
  flat #14121f ${oval(76, -10, 15)}M50 26Q76 -14 102 26Q76 42 50 26Z
  line:7 #fff6c0 M-96 -48Q-50 -68 0 -68`;

function shoal(pen: Pen, x: number, y: number) {
  for (let fish = 0; fish < 34; fish++) {
    const along = pen.between(-240, 240);
    const down = y - along / 3 + pen.between(-70, 70);
    pen.at([x + along, down, pen.between(0.4, 0.9), -16], () =>
      pen.fill('#ff9770', 'M30 0Q0 -22 -24 0L-40 12V-12L-24 0Q0 22 30 0Z'),
    );
  }
}

function setting(pen: Pen) {
  sky(pen, '#0d7fa8', '#2fc1cc', '#126a9e', '#081a40');
  sunburst(pen, '#ffffff16', 620, -350);
  halftone(pen, '#081a40', 900, 1500);
  specks(pen, '#d9fbff55', 70, 9);
  crags(pen, '#0b2a55', 1440, 190);
  blades(pen, '#16808a', 26, 420);
  blades(pen, '#f2654d', 26, 220);
}

export const longDive: Series = {
  publisher: 'Slack Tide Books',
  year: 2025,
  paper: '#f2fbfb',
  accent: '#ffd966',
  masthead(pen, story) {
    const style = { color: '#fff', gap: 3.5, weight: 2 };
    write(pen, story, [545, 56], 'italic 42px serif', '#ffd966', 460);
    display(pen, 'THE LONG', [545, 150, 5.4], style);
    display(pen, 'DIVE', [545, 320, 16], { ...style, stretch: 1.5 });
  },
  traveller: submarine,
  cast: { submarine, whale },
  script: `
    submarine: Surface, this is Minnow. Starting down.
    submarine! BLUB!
    At fifty metres, red is the first colour to go.
    At two hundred, the radio follows it.
    submarine: Surface? I will keep talking anyway.
    submarine! PING!
    The echo comes back much too soon.
    submarine: That cliff is not on my chart.
    whale: I am seldom in the same place twice.
    submarine: You are the one who sings. I came to find you.
    whale: Forty years I have called. Nobody has my note.
    submarine: We heard. We just had no way to answer.
    whale: And what was that small, rude sound?
    submarine! PING!
    whale: Flat. But it is a start.
    They go down together, past the last of the light.
    whale! HOOOM
    The song fills the hull like warm water.
    submarine: I have air for one more hour.
    whale: Then we have time for the first verse.
    submarine! PING!
    whale: Better.
    Far off, in the dark, a third voice joins in.
    submarine: Surface, this is Minnow. You will want to hear this.`,
  centrefold(pen) {
    figure(pen, whale, [1300, 680, 1.65, 4]);
    figure(pen, submarine, [1780, 1100, -0.7, 28]);
    shoal(pen, 380, 1050);
  },
  issues: [
    {
      story: 'A Story in One Breath',
      summary:
        'A very small submarine goes looking for the loneliest voice in the sea.',
      setting,
      action(pen) {
        figure(pen, whale, [700, 850, 1.02, 10]);
        shoal(pen, 760, 580);
        figure(pen, submarine, [290, 1220, 0.85, -26]);
      },
    },
  ],
};
