type Replacer = (match: string, ...groups: string[]) => string;

/** The arguments of `String.prototype.replace`. */
export type Rewrite = [pattern: RegExp, replacement: string | Replacer];

export function applyRewrites(text: string, rewrites: Rewrite[]): string {
  return rewrites.reduce(
    // Each overload of `replace` takes one member of the union.
    (result, [pattern, replacement]) =>
      typeof replacement === 'string'
        ? result.replace(pattern, replacement)
        : result.replace(pattern, replacement),
    text,
  );
}
