export const collection = {
  refusals: {
    tooManyCopies: 'One entry holds at most {{limit, number}} copies, and {{name}} has more.',
  },
};
