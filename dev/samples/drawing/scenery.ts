import { around, box, HEIGHT, many, oval, type Pen, WIDTH } from './pen';

export function sky(pen: Pen, ...colors: string[]) {
  const wash = pen.context.createLinearGradient(0, 0, 0, HEIGHT);
  colors.forEach((color, index) =>
    wash.addColorStop(index / (colors.length - 1), color),
  );
  pen.fill(wash, box(0, 0, WIDTH, HEIGHT));
}

/** Printer's dots that swell from nothing at one height to solid at another. */
export function halftone(pen: Pen, color: string, from: number, to: number) {
  const pitch = 18;
  const rows = (2 * Math.abs(to - from)) / pitch;
  pen.apart(() => {
    pen.context.setLineDash([0, pitch]);
    for (let row = 1; row <= rows; row++) {
      const y = from + ((to - from) * row) / rows;
      const x = ((row % 2) * pitch) / 2;
      pen.line(color, (0.75 * pitch * row) / rows, `M${x} ${y}H${WIDTH + 9}`);
    }
  });
}

export function sunburst(pen: Pen, color: string, x: number, y: number) {
  const edge = (step: number) => around(x, y, 2000, step / 20);
  pen.fill(
    color,
    many(20, ray => `M${x} ${y}L${edge(ray)} ${edge(ray + 0.5)}Z`),
  );
}

export function speedLines(pen: Pen, color: string, x: number, y: number) {
  for (let share = 0; share < 1; share += pen.between(0.003, 0.014)) {
    const tip = around(x, y, pen.between(380, 620), share);
    const edge = (gap: number) => around(x, y, 1400, share + gap);
    pen.fill(color, `M${tip}L${edge(0)} ${edge(pen.between(0.001, 0.003))}Z`);
  }
}

/** Stars, snow, fireflies or bubbles, over the whole stage. */
export function specks(pen: Pen, color: string, count: number, size: number) {
  for (let speck = 0; speck < count; speck++) {
    const [x, y] = [pen.between(0, WIDTH), pen.between(0, HEIGHT)];
    pen.fill(color, oval(x, y, pen.between(size / 4, size)));
  }
}

/** A sun or a moon, in rings of its own light. */
export function orb(pen: Pen, color: string, x: number, y: number, r: number) {
  [1.5, 1.3, 1.13].forEach(ring =>
    pen.fill(`${color}1c`, oval(x, y, r * ring)),
  );
  pen.fill(color, oval(x, y, r));
}

export function crags(pen: Pen, color: string, y: number, rise: number) {
  const peaks = many(13, peak => {
    const height = pen.between(0, rise / 2) + ((peak % 2) * rise) / 2;
    return `L${peak * 90 - pen.between(0, 70)} ${y - height}`;
  });
  pen.fill(color, `M0 ${HEIGHT}${peaks}V${HEIGHT}Z`);
}

export function hill(pen: Pen, color: string, y: number, swell: number) {
  const crest = `C300 ${y - swell} 650 ${y + swell / 2} ${WIDTH} ${y}`;
  pen.fill(color, `M0 ${y}${crest}V${HEIGHT}H0Z`);
}

/** Grass or kelp along the foot of the stage, bent by the same current. */
export function blades(pen: Pen, color: string, count: number, tall: number) {
  for (let blade = 0; blade < count; blade++) {
    const [x, rise] = [pen.between(-80, WIDTH), pen.between(tall / 3, tall)];
    const lean = pen.between(-0.1, 0.5) * rise;
    const bend = HEIGHT - rise * 0.6;
    const up = `Q${x} ${bend} ${x + lean} ${HEIGHT - rise}`;
    pen.fill(color, `M${x} ${HEIGHT}${up}Q${x + 16} ${bend} ${x + 20} 1500Z`);
  }
}
