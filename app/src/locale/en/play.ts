export const play = {
  refusals: {},
};
