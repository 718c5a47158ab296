// A region is a rotated rectangle `{x, y, width, height, angle}`: (x, y) is its centre, and its
// width runs along the reading direction, `angle` radians clockwise from the image's x axis.
// A line on a curled page also has a `bend`: the vector from its middle to the middle of its chord.

export const QUARTER_TURN = Math.PI / 2;

export const rotatePoint = ({ x, y }, angle) => ({
  x: x * Math.cos(angle) - y * Math.sin(angle),
  y: x * Math.sin(angle) + y * Math.cos(angle),
});

/** Converts an offset from the centre of `region`, along its own axes, to image coordinates. */
export const getRegionPoint = (region, offset) => {
  const { x, y } = rotatePoint(offset, region.angle);
  return { x: region.x + x, y: region.y + y };
};

/** Returns how far the ends of a curved line lie below the axis through its middle. */
export const getBend = ({ bend, angle }) => (bend ? rotatePoint(bend, -angle).y : 0);

export const getCorners = (region) =>
  [-0.5, 0.5].flatMap((along) =>
    [-0.5, 0.5].map((across) =>
      getRegionPoint(region, {
        x: along * region.width,
        y: across * region.height + (across * getBend(region) > 0 ? getBend(region) : 0),
      }),
    ),
  );

export const getBoundingBox = (points) => {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
};

/** Returns the same rectangle with its reading direction turned clockwise. */
export const turnRegion = (region, quarterTurnCount) => ({
  ...region,
  ...(quarterTurnCount % 2 !== 0 && { width: region.height, height: region.width }),
  angle: region.angle + quarterTurnCount * QUARTER_TURN,
});

/** Returns the same rectangle with the reading direction that is nearest to `angle`. */
export const alignRegion = (region, angle) =>
  turnRegion(region, Math.round((angle - region.angle) / QUARTER_TURN));

/** Returns the part of `region` between two fractions of its width. */
export const sliceRegion = (region, start, end) => {
  const middle = start + end - 1;
  const bend = getBend(region);
  return {
    ...getRegionPoint(region, { x: (middle * region.width) / 2, y: bend * middle ** 2 }),
    width: (end - start) * region.width,
    height: region.height,
    angle: region.angle + Math.atan((4 * bend * middle) / region.width),
    bend: rotatePoint({ x: 0, y: bend * (end - start) ** 2 }, region.angle),
  };
};

/** Returns the smallest region at `angle` that contains `points`. */
export const encloseInRegion = (points, angle) => {
  const { x, y, width, height } = getBoundingBox(points.map((point) => rotatePoint(point, -angle)));
  return { ...rotatePoint({ x: x + width / 2, y: y + height / 2 }, angle), width, height, angle };
};

export const getAspectRatio = ({ width, height }) => width / height;

export const getImageRegion = ({ width, height }) => ({
  x: width / 2,
  y: height / 2,
  width,
  height,
  angle: 0,
});

/** Returns the offset of `point` from the centre of `region`, along the region's own axes. */
export const getRegionOffset = (region, point) =>
  rotatePoint({ x: point.x - region.x, y: point.y - region.y }, -region.angle);

const computeIntersection = (distance, firstLength, secondLength) =>
  Math.max(
    0,
    Math.min(firstLength, secondLength, (firstLength + secondLength) / 2 - Math.abs(distance)),
  );

/** Returns the fraction of `region` that `cover` overlaps, taking their edges as parallel. */
export const computeCoverage = (region, cover) => {
  const { x, y } = getRegionOffset(region, cover);
  const { width, height } = alignRegion(cover, region.angle);
  const area =
    computeIntersection(x, region.width, width) * computeIntersection(y, region.height, height);
  return area / (region.width * region.height);
};
