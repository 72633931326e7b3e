export const auth = {
  unexpectedError: 'कुछ गड़बड़ हो गई। फिर से कोशिश करें।',
};
