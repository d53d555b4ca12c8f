export const formats = {
  refusals: {},
};
