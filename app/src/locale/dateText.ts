import {parseISO} from 'date-fns/parseISO';

const DAY = {year: 'numeric', month: 'short', day: 'numeric'} as const;
const dayFormat = new Intl.DateTimeFormat(undefined, DAY);
const timeFormat = new Intl.DateTimeFormat(undefined, {...DAY, hour: 'numeric', minute: '2-digit'});

/** A day in the device's own style. */
export const dateText = (instant: number) => dayFormat.format(instant);

/** The same for a YYYY-MM-DD, which no time zone shifts. */
export const dayText = (day: string) => dateText(parseISO(day).getTime());

export const dateTimeText = (instant: number) => timeFormat.format(instant);
