/** One expression that matches any of the given ones. They are matched against `rulesText`. */
export const anyOf = (...patterns: RegExp[]) =>
  new RegExp(patterns.map(pattern => pattern.source).join('|'), 'm');
