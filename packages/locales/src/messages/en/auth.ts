export const auth = {
  unexpectedError: 'Something went wrong. Please try again.',
};
