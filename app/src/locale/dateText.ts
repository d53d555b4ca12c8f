const DAY = {year: 'numeric', month: 'short', day: 'numeric'} as const;
const dayFormat = new Intl.DateTimeFormat(undefined, DAY);
const timeFormat = new Intl.DateTimeFormat(undefined, {...DAY, hour: 'numeric', minute: '2-digit'});

/** A day in the device's own style. */
export const dateText = (instant: number) => dayFormat.format(instant);

export const dateTimeText = (instant: number) => timeFormat.format(instant);
