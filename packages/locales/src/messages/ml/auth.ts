export const auth = {
  unexpectedError: 'എന്തോ പിശക് പറ്റി. വീണ്ടും ശ്രമിക്കൂ.',
};
