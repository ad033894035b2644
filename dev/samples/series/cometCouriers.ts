import { figure, INK } from '../drawing/figure';
import { display, write } from '../drawing/lettering';
import { box, many, oval, type Pen, type Place } from '../drawing/pen';
import {
  crags,
  halftone,
  orb,
  sky,
  specks,
  sunburst,
} from '../drawing/scenery';
import type { Series } from './series';

const rocket = `
  ink #ff7a29 M-52 240C-130 380 -60 480 -62 600L-30 540L0 800L32 560L64 630C60 480 130 380 52 240Z
  flat #ffd23f M-38 245C-80 360 -20 460 0 640C20 460 80 360 38 245Z
  flat #fffbe8 M-22 245Q-40 340 0 460Q40 340 22 245Z
  ink* #e5322d M70 40C180 90 210 200 190 340C155 255 110 220 55 205Z
  flat* #a51c2c M75 150C130 170 175 240 190 340C155 255 110 220 55 205Z
  ink #51607f M-48 200H48L60 250H-60Z
  ink #fff3d6 M0 -340C120 -220 130 20 62 210H-62C-130 20 -120 -220 0 -340Z
  ink #e5322d M0 -340C36 -304 62 -257 79 -204Q0 -180 -79 -204C-62 -257 -36 -304 0 -340Z
  ink #1fa6a6 M-102 20Q0 48 102 20L98 52Q0 80 -98 52Z
  flat #23135238 M0 -340C120 -220 130 20 62 210H25C80 20 75 -200 0 -340Z
  line:9 #ffffffaa M-14 -295Q-38 -262 -50 -228
  ink #ffd23f ${oval(0, -85, 54)}
  ink #1b6fa8 ${oval(0, -85, 34)}
  line:8 #d9fbff M-20 -88Q-18 -104 -2 -106
  ink #e5322d M0 100Q22 200 0 345Q-22 200 0 100Z
  flat* #14121f ${oval(18, -166, 4)}${oval(52, -171, 4)}${oval(34, 8, 4)}${oval(
  72,
  2,
  4,
)}`;

const courier = `
  ink #51607f M-112 70H60V250H-112Z
  limb:58 #f0dcb8 M35 260L95 350L70 450
  limb:58 #fff3d6 M-35 260L-55 370L-125 440
  limb:56 #e5322d M70 450L66 480L105 494M-125 440L-150 462L-135 500
  limb:48 #fff3d6 M-65 112L-150 150L-190 70M65 112L135 190L185 160
  ink #fff3d6 M-78 90Q0 55 78 90L66 275Q0 300 -66 275Z
  flat #23135230 M40 78L78 90L66 275L25 286Q55 180 40 78Z
  ink #e5322d M-68 232H68V256H-68Z${oval(-196, 48, 30)}
  ink #1fa6a6 ${box(-36, 130, 72, 50)}
  line:5 #fff3d6 M-33 134L0 160L33 134
  ink #e0a458 M150 40L270 58L255 160L135 142Z
  line:9 #e5322d M210 52L195 148M146 92L259 108
  ink #e5322d ${oval(190, 165, 28)}${oval(0, 76, 62, 20)}
  ink #fff3d6 ${oval(0, -8, 92)}
  ink #17577a ${oval(8, -6, 72, 66)}
  flat #c97b4a ${oval(10, 6, 52)}
  flat #14121f M-46 10C-62 -72 74 -76 64 -2Q30 -10 12 -34Q-8 -4 -46 10Z${oval(
    -6,
    10,
    6,
    9,
  )}${oval(36, 10, 6, 9)}
  flat #fff M0 30H32Q16 52 0 30Z
  line:7 #ffffffaa M-48 -26Q-38 -52 -12 -60`;

const robot = `
  limb:64* #51607f M170 190L275 250L300 90
  line:5* #14121f M215 182L188 232M246 198L220 252M252 190L314 200M257 152L320 162
  ink* #e5322d M300 112C225 100 230 10 275 -22L282 40Q302 62 324 42L338 -18C380 20 372 105 300 112Z
  limb:90* #51607f M72 420V720
  ink #51607f ${box(-48, 80, 96, 60)}
  ink #9fd3cf M-165 130H165L130 470H-130Z
  flat #23135238 M90 130H165L130 470H70Z
  ink* #e5322d M130 205Q120 110 200 125Q245 145 238 190Z${box(105, -35, 32, 76)}
  ink #14485e ${oval(0, 255, 72)}
  flat #ffd23f M16 195L-38 268H-4L-16 316L40 240H6Z
  limb:8* #51607f M50 -90L85 -160
  ink* #ffd23f ${oval(88, -166, 15)}
  ink #9fd3cf M-108 95V-35Q-108 -108 0 -108T108 -35V95Z
  flat #23135238 M55 -102Q108 -86 108 -35V95H74V-35Q74 -80 55 -102Z
  ink #14121f M-86 -44L0 -26L86 -44V16H-86Z
  flat* #ffd23f ${oval(44, -9, 24, 19)}
  flat* #fff ${oval(44, -9, 10)}
  ink #fff3d6 ${box(-60, 44, 120, 28)}
  line:5 #14121f ${many(5, bar => `M${bar * 20 - 40} 44v28`)}
  flat* #14121f ${many(6, bolt => oval(112 - bolt * 3, 230 + bolt * 42, 5))}`;

const squid = `
  ink #c8459b M-150 110C-270 -60 -170 -260 0 -260S270 -60 150 110Q0 200 -150 110Z
  flat #23135240 M60 -252C210 -205 255 -40 150 110Q70 158 -20 154C170 80 190 -120 60 -252Z
  flat #f58ac0 ${oval(-95, -170, 26)}${oval(-35, -208, 15)}${oval(
  -145,
  -110,
  13,
)}
  ink #fff3d6 M-128 -10Q0 -150 128 -10Q0 120 -128 -10Z
  ink #ffb627 ${oval(-14, -4, 52)}
  flat #14121f ${oval(-16, -2, 15, 44)}
  flat #fff ${oval(-38, -26, 12)}`;

function planet(pen: Pen, color: string, x: number, y: number, r: number) {
  const ring = (sweep: number) =>
    pen.at([x, y, r / 300, -18], () => {
      const arc = `M-500 0A500 120 0 0 ${sweep} 500 0`;
      pen.line('#fff3d6', 46, arc);
      pen.line('#e5322d', 12, arc);
    });
  ring(1);
  pen.fill(color, oval(x, y, r));
  pen.within(oval(x, y, r), () => halftone(pen, '#b3262d', y - r, y + r));
  ring(0);
}

/** An arm that thins as it curls, with a row of suckers. */
function tentacle(pen: Pen, place: Place) {
  let [x, y, flesh, suckers] = [0, 0, '', ''];
  for (let step = 0; step < 170; step++) {
    const heading = (step / 170) ** 4 * 7 - Math.sin(step / 28) * 0.6;
    const girth = 52 - step * 0.27;
    x += Math.cos(heading) * (6 - step / 50);
    y += Math.sin(heading) * (6 - step / 50);
    flesh += oval(x, y, girth);
    suckers += step % 9 ? '' : oval(x, y + girth / 3, girth / 3);
  }
  figure(pen, `ink #a8328c ${flesh}\nflat #ffc4d6 ${suckers}`, place);
}

export const cometCouriers: Series = {
  publisher: 'Tin Star Comics',
  year: 2021,
  paper: '#fbf1d9',
  accent: '#ffd23f',
  masthead(pen, story) {
    const style = { weight: 3, slant: 0.22, edge: INK, depth: 2 };
    write(
      pen,
      story.toUpperCase(),
      [535, 52, 1, -4],
      'italic bold 36px sans-serif',
      '#ffd23f',
      470,
    );
    display(pen, 'COMET', [540, 158, 9, -4], { ...style, color: '#fff3d6' });
    display(pen, 'COURIERS', [496, 322, 12.2, -4], {
      ...style,
      color: '#ffd23f',
      inline: '#e5322d',
    });
  },
  traveller: rocket,
  cast: { courier, robot, rocket },
  script: `
    courier: One parcel, marked fragile. How far is it?
    robot: Nine million miles. We are due at noon.
    courier: Then hold on to your bolts.
    rocket! VROOM!
    The first eight million miles go well.
    robot: I do not wish to alarm you, but the parcel is ticking.
    courier: Ticking how? Like a clock?
    robot: Like something that wants to be let out.
    rocket! KRUNCH!
    Something large has noticed them.
    courier: Was that the engine?
    robot: That was the spare. The engine left earlier.
    rocket: Mayday! This is the morning post!
    Nobody answers. Nobody is up yet.
    courier: I am going outside to push.
    robot: The manual advises against it.
    courier: The manual never had a round to finish.
    courier! SHOVE!
    Slowly, then all at once, they begin to fall.
    robot: We are on course. I am as surprised as you.
    rocket! THUD!
    Eleven fifty-nine.
    courier: Special delivery! Sign here, please.
    robot! CRACK!
    robot: It has hatched. It thinks I am its mother.
    courier: Then it rides up front. Next stop!`,
  issues: [
    {
      story: 'Last Post to Saturn',
      summary:
        'The fastest crew in the mail service takes a short cut through the rings.',
      setting(pen) {
        sky(pen, '#101a4a', '#14608a', '#2cc2b3');
        sunburst(pen, '#ffffff14', 720, 1130);
        halftone(pen, '#101a4a', 700, 0);
        specks(pen, '#fff3d6', 130, 4);
        planet(pen, '#ffab2e', 730, 1160, 320);
        orb(pen, '#bff3ea', 150, 590, 62);
      },
      action: pen => figure(pen, rocket, [520, 810, 1.28, 40]),
    },
    {
      story: 'The Iron Postmaster',
      summary: 'On Mars, a sorting machine has grown tired of being ignored.',
      setting(pen) {
        sky(pen, '#c81f2e', '#f4602a', '#ffc43d');
        sunburst(pen, '#ffd23f55', 500, 720);
        halftone(pen, '#8f1430', 620, 0);
        crags(pen, '#b52a2e', 1290, 220);
      },
      action(pen) {
        figure(pen, robot, [520, 730, 1.3, 4]);
        crags(pen, '#4a1230', 1420, 170);
        halftone(pen, INK, 1340, 1500);
        figure(pen, courier, [200, 1110, 0.56, -6]);
      },
    },
    {
      story: 'Return to Sender',
      summary: 'The address is a nebula, and the customer has eight arms.',
      setting(pen) {
        sky(pen, '#07343f', '#0f8a72', '#c5e86c');
        sunburst(pen, '#e9ff9c22', 640, 800);
        halftone(pen, '#07343f', 760, 0);
        specks(pen, '#fff3d6', 120, 4);
        planet(pen, '#ffd23f', 170, 580, 70);
      },
      action(pen) {
        [-50, 20, 65, 110, 150, 205].forEach(turn =>
          tentacle(pen, [660, 960, 0.95, turn]),
        );
        figure(pen, squid, [680, 810, 1.25, 12]);
        figure(pen, courier, [230, 1000, 0.74, -22]);
      },
    },
  ],
};
