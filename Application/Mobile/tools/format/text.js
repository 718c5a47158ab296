export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count} ${count === 1 ? singular : plural}`;

/** Joins the non-empty `parts` of a metadata line. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

const MAX_DISPLAYED_COUNT = 99;

export const formatCappedCount = (count) =>
  count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);

export const formatNumber = (number) => number.toLocaleString('en');

const MEBIBYTE = 1024 * 1024;

export const formatMegabytes = (byteCount) => `${byteCount / MEBIBYTE} MB`;
