export const power = {
  refusals: {},
};
