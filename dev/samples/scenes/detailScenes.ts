import { range } from 'es-toolkit';
import type { Random } from '../random';
import type { Painter } from './painter';

const CABLE_COLORS = ['#2f6fc4', '#2f6fc4', '#d9b32c', '#8d9298', '#7b4fa6', '#b8392f'];

export function drawRack(painter: Painter, random: Random): void {
  painter.fillBox(['#cfcabf', '#8b867c'], 0, 0, 400, 300);
  for (const index of range(66)) {
    const row = Math.floor(index / 6);
    painter.fillBox('#ffffff1c', (index % 6) * 76 - (row % 2) * 38, row * 30, 74, 28, 1);
  }
  painter.fillPolygon('#00000048', [310, 4, 346, 24, 346, 300, 310, 300]);
  painter.fillBox(['#2a2b2f', '#0c0c0e'], 84, 0, 232, 300);
  painter.fillBox('#050506', 104, 8, 192, 292);
  for (const y of range(12, 300, 7)) {
    for (const x of [97, 300]) painter.fillBox('#55585e', x, y, 3, 3);
  }
  for (const y of [40, 84]) {
    painter.fillBox(['#555b65', '#2a2e35'], 96, y, 208, 20, 1);
    for (const x of range(110, 290, 11)) {
      painter.fillBox('#08080a', x, y + 8, 8, 7);
      painter.fillBox(random.pickItem(['#63e07a', '#f0b13c', '#2c332d']), x, y + 4, 2.5, 1.5);
    }
  }
  for (const y of [14, 128, 150]) {
    painter.fillBox(y === 128 ? ['#c9ccd1', '#868a91'] : ['#3a3c42', '#1b1c20'], 96, y, 208, 20, 1);
    painter.fillBox(['#8fd8ff', '#2a7fc0'], 116, y + 5, 38, 10, 1);
    for (const x of range(176, 290, 18)) painter.fillCircle(['#777b82', '#111214'], x, y + 10, 3.6);
  }
  for (const y of [194, 238]) {
    painter.fillBox(['#40434a', '#17181b'], 96, y, 208, 42, 1);
    for (const x of range(112, 226, 4)) painter.fillBox('#060607', x, y + 7, 2, 28, 1);
    for (const x of [246, 276]) {
      painter.fillCircle(['#b4b8be', '#34363a'], x, y + 24, 8);
      painter.fillCircle('#63e07a', x, y + 9, 1.3);
    }
  }
  for (const x of range(114, 260, 11)) {
    const endX = x + 11 * random.pickInteger(0, 2);
    painter.strokeCable(
      random.pickItem(CABLE_COLORS),
      2.4,
      [x, 52, endX, 96],
      random.pickInteger(14, 34),
    );
  }
  painter.fillGlow('#ffffff28', 150, 40, 150);
}

export function drawOutlet(painter: Painter, random: Random): void {
  painter.fillBox(['#e2dccf', '#aaa291'], 0, 0, 400, 300);
  painter.fillPolygon(['#707783', '#3d424b'], [0, 256, 400, 244, 400, 300, 0, 300]);
  for (const x of range(400)) {
    painter.fillBox(
      random.pickItem(['#ffffff22', '#00000033']),
      x,
      random.pickInteger(250, 300),
      4,
      1,
    );
  }
  painter.fillPolygon(['#ffffff', '#d2cfc7'], [0, 218, 400, 210, 400, 247, 0, 259]);
  painter.strokeLine('#00000028', 1.5, [0, 224, 400, 216]);
  painter.fillBox('#00000022', 283, 0, 19, 100);
  painter.fillBox(['#fbfaf6', '#dedbd3'], 280, 0, 18, 100);
  for (const [x, width] of [
    [62, 150],
    [247, 86],
  ] as const) {
    painter.fillBox('#00000030', x + 3, 92, width + 1, 87, 7);
    painter.fillBox(['#ffffff', '#dcdad3'], x, 88, width, 86, 5);
    for (const screwX of [x + 8, x + width - 8])
      painter.fillCircle(['#d5d5d5', '#6d6d6d'], screwX, 131, 2.6);
  }
  for (const x of [93, 111]) painter.fillBox('#1b1b1c', x, 116, 4, 15, 1);
  painter.fillCircle('#1b1b1c', 104, 144, 4.5);
  painter.strokeCable('#1d1d1f', 6, [168, 148, -10, 250], 70);
  painter.fillBox(['#46474b', '#121213'], 148, 110, 40, 44, 10);
  for (const x of [267, 295]) {
    painter.fillBox('#f0dd76', x - 1, 106, 20, 8);
    painter.strokeLine('#333333', 0.8, [
      x + 3,
      112,
      x + 5,
      108,
      x + 7,
      112,
      x + 11,
      108,
      x + 14,
      112,
    ]);
    painter.fillBox('#202022', x, 124, 18, 15, 1);
  }
  painter.strokeCable('#2f6fc4', 4.5, [304, 136, 410, 240], 80);
  painter.fillBox(['#5b97e6', '#22549a'], 297, 126, 14, 20, 3);
  painter.fillGlow('#ffffff38', 110, 50, 150);
}

export function drawCeilingVoid(painter: Painter, random: Random): void {
  painter.fillBox(['#57544f', '#1e1d1c'], 0, 0, 400, 300);
  for (const x of range(-60, 420, 34)) painter.strokeLine('#00000038', 11, [x, 0, x + 60, 300]);
  painter.fillBox('#8b9096', 0, 62, 400, 58);
  for (const x of range(0, 400, 8)) painter.fillBox(['#eef1f4', '#4b4f55'], x, 60, 6.5, 62, 3);
  painter.strokeLine('#8f2620', 7, [0, 146, 400, 132]);
  painter.strokeLine('#ffffff38', 1.4, [0, 144, 400, 130]);
  for (const x of [96, 300]) painter.strokeLine('#a5a8ab', 1.8, [x, 0, x, 212]);
  for (const x of range(0, 400, 14)) painter.strokeLine('#9da1a5', 1, [x, 172, x + 7, 212]);
  for (const y of [172, 192, 212]) painter.strokeLine('#b6babd', 1.4, [0, y, 400, y]);
  for (const y of range(174, 200, 2)) {
    const points = [-5, y, 405, y + random.pickInteger(-8, 8)];
    painter.strokeCable(random.pickItem(CABLE_COLORS), 2, points, random.pickInteger(0, 16));
  }
  painter.fillGlow('#fff6dc55', 190, 150, 130);
  painter.fillPolygon(
    ['#e9e7e0', '#c3c0b8'],
    [0, 0, 400, 0, 400, 300, 372, 258, 338, 40, 58, 32, 0, 300],
  );
  painter.fillPolygon(
    ['#e9e7e0', '#c3c0b8'],
    [0, 300, 0, 0, 58, 32, 30, 250, 372, 258, 400, 250, 400, 300],
  );
  for (const points of [
    [0, 30, 400, 42],
    [0, 249, 400, 259],
    [62, 0, 24, 300],
    [332, 0, 378, 300],
  ]) {
    painter.strokeLine('#00000030', 9, points);
    painter.strokeLine('#f6f5f1', 7, points);
  }
}
