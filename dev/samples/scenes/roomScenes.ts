import { chunk, range } from 'es-toolkit';
import type { Random } from '../random';
import type { Painter } from './painter';

/**
 * Projects x, y, depth triples in one-point perspective. The side walls are at x = ±1, the ceiling
 * at y = -1 and the floor at y = 1. Depth runs from 1 at the frame's edge to 2 at the far wall.
 */
function projectPoints(...coordinates: number[]): number[] {
  return chunk(coordinates, 3).flatMap(([x = 0, y = 0, depth = 1]) => [
    206 + (x * 215) / depth,
    138 + (y * 165) / depth,
  ]);
}

function projectLevelPlane(y: number, left: number, right: number, near: number, far: number) {
  return projectPoints(left, y, near, right, y, near, right, y, far, left, y, far);
}

function projectSidePlane(x: number, top: number, bottom: number, near: number, far: number) {
  return projectPoints(x, top, near, x, top, far, x, bottom, far, x, bottom, near);
}

function projectFacingPlane(depth: number, left: number, right: number, top: number, bottom = 1) {
  return projectPoints(
    left,
    top,
    depth,
    right,
    top,
    depth,
    right,
    bottom,
    depth,
    left,
    bottom,
    depth,
  );
}

export function drawHall(painter: Painter, random: Random): void {
  painter.fillBox(['#e2d6bf', '#bfae90'], 0, 0, 400, 300);
  for (const row of range(28)) {
    for (const column of range(15)) {
      const shade = `rgba(110,80,40,${random.pickInteger(3, 15) / 100})`;
      painter.fillBox(shade, 88 + column * 16 - (row % 2) * 8, 55 + row * 6, 15.3, 5.4);
    }
  }
  painter.fillPolygon(['#3f2c1d', '#8a6a48'], projectLevelPlane(-1, -1, 1, 1, 2));
  painter.fillPolygon(['#c19a68', '#6f4c2b'], projectLevelPlane(1, -1, 1, 1, 2));
  painter.fillPolygon('#7c2b2b', projectLevelPlane(1, -0.17, 0.17, 1, 2));
  for (const side of [-1, 1]) {
    painter.fillPolygon(['#d3c5ab', '#94846a'], projectSidePlane(side, -1, 1, 1, 2));
    for (const depth of [1.1, 1.4, 1.7]) {
      painter.fillPolygon(
        '#7d6f58',
        projectSidePlane(side, -0.63, 0.25, depth - 0.01, depth + 0.16),
      );
      for (const top of range(4).map((index) => -0.6 + index * 0.21)) {
        const pane = projectSidePlane(side, top, top + 0.19, depth, depth + 0.14);
        painter.fillPolygon(['#ffffff', '#b4d0e4'], pane);
      }
      painter.fillPolygon('#2d1f14', projectFacingPlane(depth + 0.2, -1, 1, -1, -0.93));
    }
    painter.fillBox(['#3a3b3f', '#141416'], 200 + side * 86, 92, 12, 42, 2);
  }
  painter.fillBox('#1c1c1e', 152, 82, 108, 66);
  painter.fillBox(['#f4f5f6', '#c9ccd2'], 155, 87, 102, 58);
  painter.fillBox(['#80593a', '#4b3220'], 112, 208, 188, 17);
  painter.fillBox(['#8e623c', '#52351e'], 138, 176, 18, 33, 1);
  painter.strokeLine('#18181a', 0.9, [262, 209, 262, 176, 252, 168]);
  for (const depth of [1.7, 1.52, 1.34, 1.16, 0.98]) {
    for (const side of [-1, 1]) {
      painter.fillPolygon(
        ['#96683e', '#4a2e18'],
        projectFacingPlane(depth, side * 0.24, side * 0.9, 0.72),
      );
      painter.fillPolygon(
        '#b08250',
        projectFacingPlane(depth, side * 0.23, side * 0.91, 0.7, 0.725),
      );
    }
  }
  painter.fillGlow('#fff4d850', 40, 110, 130);
}

export function drawMeetingRoom(painter: Painter): void {
  painter.fillBox(['#6f8794', '#465a66'], 0, 0, 400, 300);
  painter.fillPolygon(['#e6e5e0', '#a9a8a3'], projectLevelPlane(-1, -1, 1, 1, 2));
  painter.fillPolygon(['#85878b', '#45474c'], projectLevelPlane(1, -1, 1, 1, 2));
  for (const step of range(1, 6)) {
    const [x, depth] = [step / 3 - 1, 1 + step / 6];
    for (const y of [-1, 1]) {
      painter.strokeLine('#00000030', 0.7, projectPoints(x, y, 1, x, y, 2));
      painter.strokeLine('#00000030', 0.7, projectPoints(-1, y, depth, 1, y, depth));
    }
  }
  for (const side of [-1, 1]) {
    painter.fillPolygon(['#e4e1da', '#a6a29a'], projectSidePlane(side, -1, 1, 1, 2));
    painter.fillPolygon('#ffffff', projectLevelPlane(-1, side / 3, (side * 2) / 3, 1.34, 1.5));
  }
  painter.fillPolygon(['#ffffff', '#b9d3e6'], projectSidePlane(-1, -0.7, 0.35, 1.05, 1.8));
  for (const y of range(16).map((index) => index * 0.045 - 0.7)) {
    painter.strokeLine('#8d939980', 1.6, projectPoints(-1, y, 1.05, -1, y, 1.8));
  }
  painter.fillPolygon(['#b98d5c', '#7d5833'], projectSidePlane(1, -0.5, 1, 1.4, 1.75));
  painter.strokeLine('#dddddd', 2, projectPoints(1, 0.28, 1.43, 1, 0.28, 1.49));
  painter.fillBox('#00000030', 155, 101, 110, 64, 2);
  painter.fillBox(['#33373f', '#08090b'], 151, 98, 110, 63, 1.5);
  painter.fillPolygon('#ffffff12', [153, 100, 205, 100, 176, 159, 153, 159]);
  painter.fillBox('#1a1b1e', 181, 166, 50, 7, 3);
  painter.fillCircle('#5b7391', 206, 169.5, 2);
  painter.strokeCable('#111111', 1, [244, 161, 284, 203], 26);
  painter.fillBox('#eeeeea', 278, 198, 14, 8, 1);
  for (const depth of [1.65, 1.4, 1.15]) {
    for (const side of [-1, 1]) {
      const [x = 0, y = 0] = projectPoints(side * 0.52, 0.4, depth);
      painter.fillBox(['#43464d', '#15161a'], x - 19 / depth, y, 38 / depth, 66 / depth, 7);
      painter.strokeLine('#17181a', 3, [x, y + 64 / depth, x, y + 96 / depth]);
    }
  }
  painter.fillPolygon(['#ecd0a4', '#a87d4c'], projectLevelPlane(0.66, -0.42, 0.42, 0.6, 1.75));
  painter.fillPolygon('#2a2b2e', projectLevelPlane(0.66, -0.07, 0.07, 1.12, 1.22));
  painter.strokeCable('#17181a', 1.3, [206, 232, 246, 252], 18);
  painter.fillGlow('#ffffff40', 30, 110, 140);
}
