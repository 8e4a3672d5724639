import { createRandom } from '../random';
import type { Random } from '../random';
import { drawCeilingVoid, drawOutlet, drawRack } from './detailScenes';
import { createPainter, SCENE_HEIGHT, SCENE_WIDTH } from './painter';
import { drawHall, drawMeetingRoom } from './roomScenes';

const SCENES = {
  hall: drawHall,
  meetingRoom: drawMeetingRoom,
  rack: drawRack,
  outlet: drawOutlet,
  ceilingVoid: drawCeilingVoid,
};

export type SceneName = keyof typeof SCENES;

const GRAIN_AMPLITUDE = 9;
/** A prime, so that the repeats do not line up from one row of pixels to the next. */
const GRAIN_PERIOD = 30_011;

/** Sensor noise is what makes a real photo compress badly. */
function addGrain(context: OffscreenCanvasRenderingContext2D, random: Random): void {
  const image = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  const { data } = image;
  const grain = new Int8Array(GRAIN_PERIOD).map(() =>
    random.pickInteger(-GRAIN_AMPLITUDE, GRAIN_AMPLITUDE),
  );
  for (let offset = 0; offset < data.length; offset += 4) {
    const noise = grain[offset % GRAIN_PERIOD] ?? 0;
    for (let index = offset; index < offset + 3; index += 1)
      data[index] = (data[index] ?? 0) + noise;
  }
  context.putImageData(image, 0, 0);
}

/** Fills the canvas with a site picture. Each `seed` gives different details and grain. */
export function drawScene(
  context: OffscreenCanvasRenderingContext2D,
  sceneName: SceneName,
  seed = 1,
): void {
  const { width, height } = context.canvas;
  const random = createRandom(seed);
  const scale = Math.max(width / SCENE_WIDTH, height / SCENE_HEIGHT);
  context.save();
  context.translate((width - SCENE_WIDTH * scale) / 2, (height - SCENE_HEIGHT * scale) / 2);
  context.scale(scale, scale);
  SCENES[sceneName](createPainter(context), random);
  context.restore();
  addGrain(context, random);
}
