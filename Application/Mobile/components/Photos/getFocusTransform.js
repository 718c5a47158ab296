const MAX_FOCUS_SCALE = 3;
const VIEWPORT_COVERAGE = 0.88;

/** Returns the scale and translation, about the photo's center, that center `boundingBox`. */
export const getFocusTransform = (boundingBox, photoSize, viewportSize) => {
  const { x, y, width, height } = boundingBox;
  const fittingScale = Math.min(
    viewportSize.width / (width * photoSize.width),
    viewportSize.height / (height * photoSize.height),
  );
  const scale = Math.max(1, Math.min(MAX_FOCUS_SCALE, fittingScale * VIEWPORT_COVERAGE));
  return {
    scale,
    translateX: (0.5 - x - width / 2) * photoSize.width * scale,
    translateY: (0.5 - y - height / 2) * photoSize.height * scale,
  };
};
