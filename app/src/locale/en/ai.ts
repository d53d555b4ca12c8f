export const ai = {
  refusals: {},
};
