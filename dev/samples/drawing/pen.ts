/** Every cover and setting is drawn on a stage of this size. */
export const WIDTH = 1000;
export const HEIGHT = 1500;

/** A negative scale faces the other way. The turn is in degrees. */
export type Place = [x: number, y: number, scale?: number, turn?: number];

// Shapes are SVG path data, so they join by adding strings.
export const box = (x: number, y: number, width: number, height: number) =>
  `M${x} ${y}h${width}v${height}h${-width}Z`;

export function oval(x: number, y: number, across: number, down = across) {
  const half = `a${across} ${down} 0 1 1`;
  return `M${x - across} ${y}${half} ${2 * across} 0${half} ${-2 * across} 0Z`;
}

export const many = (count: number, shape: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => shape(index)).join('');

/** The point at some distance from a centre, a share of the way around it. */
export function around(x: number, y: number, distance: number, share: number) {
  const angle = share * 2 * Math.PI;
  return `${x + distance * Math.cos(angle)} ${y + distance * Math.sin(angle)}`;
}

export function createPen(width = WIDTH) {
  const context = new OffscreenCanvas(width, HEIGHT).getContext('2d', {
    alpha: false,
    willReadFrequently: true,
  }) as OffscreenCanvasRenderingContext2D;
  context.lineCap = context.lineJoin = 'round';
  let seed = 1;

  function apart(draw: () => void) {
    context.save();
    draw();
    context.restore();
  }

  return {
    context,
    apart,
    /** The same sequence for every pen, so a drawing always comes out alike. */
    between(low: number, high: number) {
      seed = (seed * 48271) % 2147483647;
      return low + ((high - low) * seed) / 2147483647;
    },
    fill(color: string | CanvasGradient, shape: string) {
      context.fillStyle = color;
      context.fill(new Path2D(shape));
    },
    line(color: string, weight: number, shape: string | Path2D) {
      context.strokeStyle = color;
      context.lineWidth = weight;
      context.stroke(new Path2D(shape));
    },
    at: ([x, y, scale = 1, turn = 0]: Place, draw: () => void) =>
      apart(() => {
        context.translate(x, y);
        context.rotate((turn * Math.PI) / 180);
        context.scale(scale, Math.abs(scale));
        draw();
      }),
    within: (shape: string, draw: () => void) =>
      apart(() => {
        context.clip(new Path2D(shape));
        draw();
      }),
  };
}

export type Pen = ReturnType<typeof createPen>;
