export const auth = {
  unexpectedError: 'ஏதோ தவறு நடந்தது. மீண்டும் முயலுங்கள்.',
};
