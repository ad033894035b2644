import { figure, INK } from '../drawing/figure';
import { display, write } from '../drawing/lettering';
import { box, many, oval, type Pen } from '../drawing/pen';
import { halftone, orb, sky, specks } from '../drawing/scenery';
import type { Series } from './series';

const PINK = '#ff2e88';
const CYAN = '#35e7f2';

const detective = `
  ink #14121f M-82 -40Q-118 60 -92 112H92Q118 60 82 -40Z
  ink #2a1a55 M-60 120L-205 180Q-250 220 -270 620V900H270V620Q250 220 205 180L60 120Z
  flat #ff2e88 M205 180Q250 220 270 620H246Q232 260 186 176Z
  flat #35e7f2 M-205 180Q-250 220 -270 620H-258Q-238 250 -194 178Z
  ink #b9607a M-32 70H32L40 150L0 230L-40 150Z
  ink #14121f M-42 135Q0 160 42 135L50 200L0 330L-50 200Z
  ink* #43297e M50 112L118 70L160 185L112 206L140 246L-4 420Q44 250 50 112Z
  line:5 #ff2e88 M118 70L160 185L112 206L140 246L20 392
  ink #f7b9a4 M-66 -40H66Q72 50 30 88Q0 112 -30 88Q-72 50 -66 -40Z
  flat #8d3f7a88 M-66 -40H66L67 -12L-30 18Q-40 60 -8 100Q-72 70 -66 -40Z
  flat* #fff M14 8Q32 -8 54 2Q36 18 14 8Z
  flat #14121f ${oval(39, 4, 8)}${oval(-28, 4, 8)}
  line:5* #14121f M13 7Q32 -9 58 0
  line:3 #14121f M-6 42L3 45L9 40
  flat #d80f55 M-22 66Q-8 55 0 60Q8 55 24 63Q2 88 -22 66Z
  ink #2a1a55 M-88 -48L-74 -150Q-36 -176 0 -156Q44 -184 72 -164L94 -66Z
  flat #ff2e88 M-88 -50L-83 -86Q0 -76 86 -104L94 -64Z
  ink #1d123d M-180 -4Q-120 -62 0 -62T178 -72Q130 -22 10 -20T-180 -4Z
  line:4 #35e7f2 M-180 -4Q-140 -42 -88 -52L-74 -150`;

const car = `
  flat #14121f88 ${oval(0, 190, 340, 34)}
  ink* #14121f ${box(175, 110, 85, 80)}
  ink #f0ecff M-135 -95H135L205 0L268 34L275 130H-275L-268 34L-205 0Z
  ink #1d123d M-122 -76H122L170 -6H-170Z
  flat #ff2e8899 M20 -76H80L20 -6H-60ZM96 -76H112L62 -6H42Z
  flat #a893e0 M-272 92H272L275 130H-275Z
  ink* #f0ecff M205 -30H250V-8H212Z
  ink #14121f ${box(-245, 44, 490, 38)}${box(-225, 132, 450, 22)}
  flat* #ff2e55 ${box(90, 50, 148, 26)}
  line:6* #ffe9a8 M102 63H226
  ink #ffe14d ${box(-46, 96, 92, 28)}
  flat* #35e7f2 ${oval(150, 145, 11)}${oval(120, 145, 11)}`;

const cat = `
  line:30 #14121f M110 370C270 390 270 250 215 200S200 90 250 90
  flat #14121f M-50 40C-95 150 -60 260 -66 360Q-96 372 -86 392H130C200 270 110 170 52 40Z
  flat* #14121f M-1 -62H30L88 -122Q104 -60 94 0Q84 70 -1 76Z
  flat* #ff2e88 M52 -60L80 -92L82 -44Z
  flat* #35e7f2 M16 8Q34 -28 72 -16Q60 20 16 8Z
  flat* #14121f ${oval(44, -4, 5, 16)}
  line:2* #f0ecff M34 38L140 22M34 46L136 58
  flat #ff2e88 M-9 28H9L0 40Z
  flat #f0ecff ${many(7, bead =>
    oval(bead * 20 - 58, 112 - (bead - 3) ** 2 * 3, 10),
  )}
  flat #35e7f2 M-16 124H20L32 142L2 182L-28 142Z
  flat #fff M-16 124H2L-8 142L2 182L-28 142Z`;

function skyline(pen: Pen, color: string, lights: string, y: number) {
  for (let x = -20; x < 1000; ) {
    const columns = Math.round(pen.between(3, 6));
    const top = y - pen.between(0, 280);
    const crown = box(x + 20, top - 26, 40, 28) + box(x + 38, top - 80, 4, 60);
    pen.fill(color, box(x, top, columns * 22 + 16, 1500) + crown);
    for (let pane = 0; pane < columns * 14; pane++) {
      const down = top + 20 + Math.floor(pane / columns) * 32;
      if (pen.between(0, 1) < 0.35) {
        pen.fill(lights, box(x + 13 + (pane % columns) * 22, down, 11, 17));
      }
    }
    x += columns * 22 + 15;
  }
}

function rain(pen: Pen) {
  for (let drop = 0; drop < 90; drop++) {
    const from = `${pen.between(0, 1050)} ${pen.between(-50, 1500)}`;
    pen.line('#c9f8ff55', 2, `M${from}l-24 90`);
  }
}

export const neonAlibi: Series = {
  publisher: 'Late Shift Studio',
  year: 2022,
  paper: '#e9e4f5',
  accent: '#ffe14d',
  masthead(pen, story) {
    const style = { inline: '#fff', edge: INK, gap: 1.6 };
    write(
      pen,
      story.toUpperCase(),
      [545, 52],
      'bold 36px monospace',
      '#ffe14d',
      460,
    );
    display(pen, 'NEON', [545, 146, 7.5], {
      ...style,
      color: CYAN,
      weight: 2,
      stretch: 2,
    });
    display(pen, 'ALIBI', [500, 312, 13.5], {
      ...style,
      color: PINK,
      weight: 2.6,
      stretch: 2.6,
    });
  },
  traveller: detective,
  cast: { detective, car, cat },
  script: `
    The call comes at ten past two. They always do.
    detective: One diamond, one locked room, no prints.
    detective: And a saucer of milk that nobody ordered.
    car! VROOM!
    I take the river road. The city lets me.
    cat: You are late, detective.
    detective: I do not usually question cats.
    cat: I do not usually answer.
    detective: Where were you at midnight?
    cat: Asleep in nine places. Ask anyone.
    It is a good alibi. It is nine good alibis.
    detective: That is a handsome collar.
    cat! HISS!
    Then the lights go out across the whole district.
    car! SCREECH!
    car: All units, the suspect is on the rooftops.
    Six blocks. Seven. She never puts a foot wrong.
    detective: End of the line. Hand it over.
    cat: Read the back of it first.
    detective! CLICK!
    Her name is on it. So is the date of the will.
    detective: You stole your own diamond?
    cat: I wanted to see who would come looking.
    Some cases close. This one just curls up.`,
  issues: [
    {
      story: 'Rain Check',
      summary:
        'Everyone in the city has a story for last night. One of them is true.',
      setting(pen) {
        sky(pen, '#150b33', '#7a1470', PINK, '#ff9a62');
        halftone(pen, '#150b33', 800, 0);
        pen.fill('#ffd6f033', 'M260 1300L-120 0H200ZM720 1300L820 0H1140Z');
        skyline(pen, '#5a1670', '#ff7aa8', 1000);
        skyline(pen, '#1d0e40', CYAN, 1230);
        rain(pen);
      },
      action: pen => figure(pen, detective, [490, 830, 2.05, -3]),
    },
    {
      story: 'The Getaway Mile',
      summary: 'A white coupe leaves town at dawn with nobody at the wheel.',
      setting(pen) {
        sky(pen, '#0c0a35', '#3c1a8a', PINK, PINK);
        specks(pen, '#fff', 90, 3);
        orb(pen, '#ffd84d', 500, 720, 290);
        pen.within(oval(500, 720, 290), () => halftone(pen, PINK, 500, 960));
        pen.at([0, 500, 0.5], () => skyline(pen, '#24104f', CYAN, 900));
        pen.at([500, 500, 0.5], () => skyline(pen, '#24104f', CYAN, 900));
        pen.fill('#120a2e', box(0, 1000, 1000, 500));
        pen.line(
          PINK,
          3,
          many(9, row => `M0 ${1000 + row * row * 7}h1000`),
        );
        pen.line(
          PINK,
          3,
          many(21, rail => `M${rail * 50} 1000L${rail * 260 - 2100} 1500`),
        );
        pen.fill('#24104f', 'M470 1000h60L1000 1500H0Z');
        pen.line(CYAN, 8, 'M470 1000L0 1500M530 1000L1000 1500');
      },
      action: pen => figure(pen, car, [500, 1085, 1.35, -4]),
    },
    {
      story: 'Nine Lives, No Witness',
      summary: 'The only one who saw the theft is wearing the evidence.',
      setting(pen) {
        sky(pen, '#071a33', '#0b5c7a', CYAN);
        halftone(pen, '#071a33', 800, 0);
        orb(pen, '#ffe14d', 500, 790, 350);
        pen.within(oval(500, 790, 350), () =>
          halftone(pen, '#ff9a3d', 640, 1200),
        );
        skyline(pen, '#10305a', '#ffe14d', 1300);
      },
      action(pen) {
        pen.fill(INK, 'M0 1290H800V1335H760V1500H0Z');
        pen.line(PINK, 6, 'M0 1290H800');
        figure(pen, cat, [440, 700, 1.5]);
      },
    },
  ],
};
