/** Fills the component that contains `seed` and returns its horizontal runs of pixels. */
const fillComponent = (mask, width, seed) => {
  const runs = [];
  const stack = [seed];
  while (stack.length > 0) {
    const index = stack.pop();
    if (!mask[index]) continue;
    const rowStart = index - (index % width);
    let start = index;
    let end = index + 1;
    while (start > rowStart && mask[start - 1]) start -= 1;
    while (end < rowStart + width && mask[end]) end += 1;
    mask.fill(0, start, end);
    runs.push({ y: rowStart / width, left: start - rowStart, right: end - rowStart });
    for (const offset of [-width, width]) {
      for (let next = start + offset; next < end + offset; next += 1) {
        if (mask[next] && (next === start + offset || !mask[next - 1])) stack.push(next);
      }
    }
  }
  return runs;
};

/** Returns the connected components of the pixels above `threshold`, each as a list of runs. */
export const findComponents = ({ data, width }, threshold) => {
  const mask = new Uint8Array(data.length);
  for (let index = 0; index < data.length; index += 1) mask[index] = data[index] > threshold;

  const components = [];
  for (let seed = mask.indexOf(1); seed !== -1; seed = mask.indexOf(1, seed)) {
    components.push(fillComponent(mask, width, seed));
  }
  return components;
};
