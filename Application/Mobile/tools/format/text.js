export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count} ${count === 1 ? singular : plural}`;

/** Joins the non-empty `parts` of a metadata line. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');
