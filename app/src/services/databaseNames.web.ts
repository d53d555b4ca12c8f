export const databaseNames = async () =>
  (await indexedDB.databases()).flatMap(({name}) => name ?? []);
