/** SVG primitives. Every shape is centred on the origin, and angles are in degrees. */

const GOLDEN_ANGLE = 137.508;

export function drawCircle(radius: number, color: string, x = 0, y = 0): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

export function drawEllipse(radiusX: number, radiusY: number, color: string): string {
  return `<ellipse rx="${radiusX}" ry="${radiusY}" fill="${color}"/>`;
}

export function drawRing(radius: number, color: string, strokeWidth: number): string {
  return `<circle r="${radius}" fill="none" stroke="${color}" stroke-width="${strokeWidth}"/>`;
}

export function drawRectangle(width: number, height: number, cornerRadius: number, color: string): string {
  return `<rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="${cornerRadius}" fill="${color}"/>`;
}

export function fillPath(pathData: string, color: string): string {
  return `<path d="${pathData}" fill="${color}"/>`;
}

export function strokePath(pathData: string, color: string, strokeWidth: number): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round"/>`;
}

/** Draws a circle with an uneven outline. `amplitude` is the deviation as a fraction of `radius`. */
export function drawBlob(radius: number, color: string, amplitude = 0.04): string {
  const points = Array.from({ length: 120 }, (_, index) => {
    const radians = (index * Math.PI) / 60;
    const distance = radius * (1 + amplitude * (Math.sin(radians * 5) + Math.sin(radians * 3 + 1)));
    return `${distance * Math.cos(radians)},${distance * Math.sin(radians)}`;
  });
  return `<polygon points="${points.join(' ')}" fill="${color}"/>`;
}

export function transformShape(shape: string, x: number, y: number, angle = 0, scale = 1): string {
  return `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})">${shape}</g>`;
}

/** Repeats `shape` at equal angles on a circle. */
export function repeatOnCircle(shape: string, count: number, radius: number, startAngle = 0): string {
  return Array.from({ length: count }, (_, index) =>
    transformShape(transformShape(shape, radius, 0), 0, 0, startAngle + (index * 360) / count),
  ).join('');
}

/** Distributes copies of `shape` evenly over an ellipse, with deterministic variation in angle and size. */
export function scatterShape(shape: string, count: number, radiusX: number, radiusY = radiusX): string {
  return Array.from({ length: count }, (_, index) => {
    const radians = ((index + count) * GOLDEN_ANGLE * Math.PI) / 180;
    const distance = Math.sqrt((index + 0.5) / count);
    const [x, y] = [radiusX * distance * Math.cos(radians), radiusY * distance * Math.sin(radians)];
    return transformShape(shape, x, y, index * index * 47, 0.85 + (index % 4) * 0.1);
  }).join('');
}
