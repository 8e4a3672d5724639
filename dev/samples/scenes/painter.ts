import { chunk } from 'es-toolkit';

/** Scenes are drawn in these units and scaled to the canvas. */
export const SCENE_WIDTH = 400;
export const SCENE_HEIGHT = 300;

/** One color, or the two ends of a diagonal gradient. */
type Fill = string | readonly [string, string];

/** `points` alternates x and y. */
export interface Painter {
  fillBox(fill: Fill, x: number, y: number, width: number, height: number, radius?: number): void;
  fillCircle(fill: Fill, x: number, y: number, radius: number): void;
  fillPolygon(fill: Fill, points: readonly number[]): void;
  strokeLine(color: string, lineWidth: number, points: readonly number[]): void;
  /** Draws a cable between two points that hangs `sag` units below them. */
  strokeCable(color: string, lineWidth: number, points: readonly number[], sag: number): void;
  /** Fades from `color`, given as #rrggbbaa, to nothing. */
  fillGlow(color: string, x: number, y: number, radius: number): void;
}

export function createPainter(context: OffscreenCanvasRenderingContext2D): Painter {
  function setGradient(gradient: CanvasGradient, colors: readonly string[]): void {
    colors.forEach((color, offset) => gradient.addColorStop(offset, color));
    context.fillStyle = gradient;
  }

  function fillPath(fill: Fill, x = 0, y = 0, width = SCENE_WIDTH, height = SCENE_HEIGHT): void {
    if (typeof fill === 'string') context.fillStyle = fill;
    else setGradient(context.createLinearGradient(x, y, x + width / 3, y + height), fill);
    context.fill();
  }

  function strokePath(color: string, lineWidth: number): void {
    Object.assign(context, { strokeStyle: color, lineWidth, lineCap: 'round', lineJoin: 'round' });
    context.stroke();
  }

  function tracePoints(points: readonly number[]): void {
    context.beginPath();
    for (const [x = 0, y = 0] of chunk(points, 2)) context.lineTo(x, y);
  }

  const painter: Painter = {
    fillBox(fill, x, y, width, height, radius = 0) {
      context.beginPath();
      context.roundRect(x, y, width, height, radius);
      fillPath(fill, x, y, width, height);
    },
    fillCircle(fill, x, y, radius) {
      painter.fillBox(fill, x - radius, y - radius, radius * 2, radius * 2, radius);
    },
    fillPolygon(fill, points) {
      tracePoints(points);
      fillPath(fill);
    },
    strokeLine(color, lineWidth, points) {
      tracePoints(points);
      strokePath(color, lineWidth);
    },
    strokeCable(color, lineWidth, [startX = 0, startY = 0, endX = 0, endY = 0], sag) {
      tracePoints([startX, startY]);
      context.bezierCurveTo(startX, startY + sag, endX, endY + sag, endX, endY);
      strokePath('#00000050', lineWidth * 1.5);
      strokePath(color, lineWidth);
    },
    fillGlow(color, x, y, radius) {
      const transparent = `${color.slice(0, 7)}00`;
      setGradient(context.createRadialGradient(x, y, 0, x, y, radius), [color, transparent]);
      context.fillRect(x - radius, y - radius, radius * 2, radius * 2);
    },
  };
  return painter;
}
