/** Returns `label`, or throws if it is empty, so that no control renders without an accessible name. */
export const requireLabel = (label, componentName) => {
  if (!label) throw new TypeError(`${componentName} requires a non-empty "label" prop`);
  return label;
};
