export const files = {
  errors: {
    FILE_TYPE_UNSUPPORTED: 'PDF അല്ലെങ്കിൽ JPEG, PNG ഫോട്ടോ തിരഞ്ഞെടുക്കുക.',
    FILE_UNREADABLE: 'ഈ ഫയൽ ശൂന്യമാണ് അല്ലെങ്കിൽ കേടാണ്. മറ്റൊന്ന് തിരഞ്ഞെടുക്കുക.',
    IMAGE_TOO_LARGE: 'ഈ ഫോട്ടോ വളരെ വലുതാണ്. 50 മെഗാപിക്സലിൽ താഴെയുള്ളത് തിരഞ്ഞെടുക്കുക.',
    PDF_REQUIRED: 'PDF ഫയൽ തിരഞ്ഞെടുക്കുക.',
    FILE_TOO_LARGE: 'ഈ ഫയൽ {{maximumMegabytes}} MB-യിൽ കൂടുതലാണ്.',
    FILE_MISSING: 'ഫയൽ ഞങ്ങൾക്ക് ലഭിച്ചില്ല. വീണ്ടും ചേർക്കുക.',
  },
};
