// The geometry of zooming. These run on the UI thread, so each is a worklet.

export interface Size {
  width: number;
  height: number;
}

/** A picture's scale, and how far its middle lies from the stage's. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const WHOLE: Zoom = { scale: 1, x: 0, y: 0 };
const MOST_SCALE = 6;

/** Scales by `factor`, keeping what is under the point (`x`, `y`) in place. */
export function zoomedAt(
  zoom: Zoom,
  factor: number,
  x: number,
  y: number,
  stage: Size,
): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MOST_SCALE);
  const growth = scale / zoom.scale;
  return {
    scale,
    x: zoom.x * growth + (x - stage.width / 2) * (1 - growth),
    y: zoom.y * growth + (y - stage.height / 2) * (1 - growth),
  };
}

/** Stops the picture's edges from being dragged in from the stage's. */
export function heldOnStage(zoom: Zoom, picture: Size, stage: Size): Zoom {
  'worklet';
  const fit = Math.min(
    stage.width / picture.width,
    stage.height / picture.height,
  );
  const held = (offset: number, side: keyof Size) => {
    const room =
      Math.max(0, picture[side] * fit * zoom.scale - stage[side]) / 2;
    return Math.min(Math.max(offset, -room), room);
  };
  return {
    scale: zoom.scale,
    x: held(zoom.x, 'width'),
    y: held(zoom.y, 'height'),
  };
}
