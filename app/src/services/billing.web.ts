// A browser has no store. A plan bought on a phone applies here too.
export const storeBilling = () => undefined;

export const MANAGE_SUBSCRIPTION_URL = undefined;
