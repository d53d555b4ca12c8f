const format = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});

/** A day in the device's own style. */
export const dateText = (instant: number) => format.format(instant);
