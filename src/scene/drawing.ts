/** Paint order. The faces of stacked blocks never overlap, so a whole tower shares one order. */
export const Z_INDEX = { floor: 0, face: 1, texture: 2, shade: 3, window: 4, edge: 5 } as const;

/** The gradients that light a left face and shade a right one. */
export type FaceGradient = 'highlight' | 'shade';

export interface Paint {
  zIndex: number;
  /** `#RRGGBB`, or the name of a `FaceGradient`. */
  color: string;
  opacity?: number;
  /** Strokes the path instead of filling it. */
  strokeWidth?: number;
}

export interface PaintedPath extends Paint {
  key: string;
  path: string;
}

/** Collects shapes and merges those of one paint: on a phone, each SVG element is a native view. */
export interface Drawing {
  addShape: (paint: Paint, path: string) => void;
  getPaths: () => PaintedPath[];
}

export function createDrawing(): Drawing {
  const pathsByKey = new Map<string, PaintedPath>();
  return {
    addShape(paint, path) {
      if (path === '') return;
      const key = `${paint.zIndex} ${paint.color} ${paint.opacity ?? 1} ${paint.strokeWidth ?? 0}`;
      const existing = pathsByKey.get(key);
      if (existing) existing.path += path;
      else pathsByKey.set(key, { ...paint, key, path });
    },
    getPaths: () => [...pathsByKey.values()].sort((a, b) => a.zIndex - b.zIndex),
  };
}
