// Draws the icons here and in `public`: npm run draw -w apps/mobile
/// <reference types="node" />
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PNG } from 'pngjs';
import { colors } from '@/theme/colors';

/** Whether a point is inside; the picture spans -1 to 1 both ways. */
type Shape = (x: number, y: number) => boolean;
type Layer = [shape: Shape, color: string];

const SAMPLES = 4;

const everything: Shape = () => true;
const disc =
  (radius: number, centerX = 0, centerY = 0): Shape =>
  (x, y) =>
    Math.hypot(x - centerX, y - centerY) <= radius;

/** A map pin whose head is a four-hole sewing button. */
function mark(scale: number): Shape {
  const [radius, headY, tipY] = [0.74, -0.26, 1];
  const sine = radius / (tipY - headY);
  const holes = [-0.16, 0.16].flatMap((x) => [-0.16, 0.16].map((y) => disc(0.095, x, headY + y)));
  return (pictureX, pictureY) => {
    const [x, y] = [pictureX / scale, pictureY / scale];
    const fromHead = Math.hypot(x, y - headY);
    const inTip = y > headY + radius * sine && Math.abs(x) < (tipY - y) * Math.tan(Math.asin(sine));
    const inGroove = fromHead > 0.46 && fromHead < 0.53;
    return (fromHead <= radius || inTip) && !inGroove && !holes.some((hole) => hole(x, y));
  };
}

/** The topmost layer's colour, sampled several times for smooth edges. */
function pixel(layers: Layer[], column: number, row: number, size: number): number[] {
  const hits: string[] = [];
  for (let sample = 0; sample < SAMPLES ** 2; sample++) {
    const x = ((column + ((sample % SAMPLES) + 0.5) / SAMPLES) / size) * 2 - 1;
    const y = ((row + (Math.floor(sample / SAMPLES) + 0.5) / SAMPLES) / size) * 2 - 1;
    const layer = layers.findLast(([shape]) => shape(x, y));
    if (layer) hits.push(layer[1]);
  }
  const channel = (at: number): number =>
    hits.reduce((sum, color) => sum + parseInt(color.slice(at, at + 2), 16), 0) / hits.length;
  return [channel(1), channel(3), channel(5), (255 * hits.length) / SAMPLES ** 2].map(Math.round);
}

function draw(name: string, size: number, ...layers: Layer[]): void {
  const image = new PNG({ width: size, height: size });
  for (let at = 0; at < size * size; at++) {
    image.data.set(pixel(layers, at % size, Math.floor(at / size), size), at * 4);
  }
  writeFileSync(join(__dirname, `${name}.png`), PNG.sync.write(image));
}

draw('icon', 1024, [everything, colors.ink], [mark(0.66), colors.darkBrand]);
// Android crops an adaptive icon to its middle two thirds.
draw('mark', 1024, [mark(0.44), colors.darkBrand]);
draw('notification-icon', 96, [mark(0.92), colors.onDark]);
draw('../public/favicon', 48, [mark(1), colors.primary]);
for (const size of [192, 512])
  draw(`../public/icon-${size}`, size, [everything, colors.ink], [mark(0.66), colors.darkBrand]);
