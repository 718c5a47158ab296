import { readFileSync } from 'node:fs';
import { tsvParse } from 'd3-dsv';

const COMMENT_OR_BLANK_LINE = /^(#.*)?\r?\n/gm;

/** Returns the rows of a file under data/ as objects keyed by its header row. */
export const readTable = (relativePath) =>
  tsvParse(
    readFileSync(new URL(`data/${relativePath}`, import.meta.url), 'utf8').replace(
      COMMENT_OR_BLANK_LINE,
      '',
    ),
  );

export const splitTerms = (cell) => (cell ? cell.split('|') : []);

export const splitTags = (cell) => (cell ? cell.split(' ') : []);
