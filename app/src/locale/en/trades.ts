export const trades = {
  refusals: {},
};
