export const scanner = {
  refusals: {},
};
