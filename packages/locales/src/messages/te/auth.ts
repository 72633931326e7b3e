export const auth = {
  unexpectedError: 'ఏదో పొరపాటు జరిగింది. మళ్లీ ప్రయత్నించండి.',
};
