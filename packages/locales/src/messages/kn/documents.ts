export const documents = {
  title: 'ದಾಖಲೆ',
  page: 'ಪುಟ {{pageNumber}} / {{pageCount}}',
  letterhead: 'GSTIN {{gstNumber}} · ಸಹಾಯವಾಣಿ {{helplineNumber}}',
  saveToPhone: 'ಫೋನ್‌ನಲ್ಲಿ ಉಳಿಸಿ',
  saved: 'ನಿಮ್ಮ ಫೋನ್‌ನಲ್ಲಿ ಉಳಿಸಲಾಗಿದೆ',
  reloadImage: 'ಮತ್ತೆ ಲೋಡ್ ಮಾಡಲು ಒತ್ತಿ',
  noPreview: {
    title: 'ಈ ಫೈಲ್ ಇಲ್ಲಿ ತೋರಿಸಲಾಗದು',
    message: 'ಇದನ್ನು ಹಂಚಿ ಅಥವಾ ಉಳಿಸಿ, ನಂತರ ಬೇರೆ ಆ್ಯಪ್‌ನಲ್ಲಿ ತೆರೆಯಿರಿ.',
  },
  upload: {
    choose: 'ಫೈಲ್ ಆರಿಸಿ',
    kinds: {
      pdf: 'PDF ಫೈಲ್',
      pdfOrImage: 'PDF ಅಥವಾ ಫೋಟೋ',
      spreadsheet: 'Excel ಅಥವಾ CSV',
    },
    progress: 'ಅಪ್‌ಲೋಡ್ ಆಗುತ್ತಿದೆ, {{percent}}%',
    done: 'ಅಪ್‌ಲೋಡ್ ಆಗಿದೆ',
    replace: 'ಬದಲಿಸಿ',
    missing: 'ಈ ಫೈಲ್ ಸೇರಿಸಿ',
    incomplete: 'ಈ ಫೈಲ್ ಇನ್ನೂ ಅಪ್‌ಲೋಡ್ ಆಗಿಲ್ಲ',
  },
};
