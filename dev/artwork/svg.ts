/** `content` is drawn in a coordinate system of `width` by `height` units. It stretches like a bitmap. */
export function createSvgUri(width: number, height: number, content: string): string {
  const attributes = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${attributes} preserveAspectRatio="none">${content}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
