export const files = {
  errors: {
    FILE_TYPE_UNSUPPORTED: 'Choose a PDF, or a photo in JPEG or PNG.',
    FILE_UNREADABLE: 'This file is empty or damaged. Choose another.',
    IMAGE_TOO_LARGE: 'This photo is too large. Choose one under 50 megapixels.',
    PDF_REQUIRED: 'Choose a PDF file.',
    FILE_TOO_LARGE: 'This file is larger than {{maximumMegabytes}} MB.',
    FILE_MISSING: 'The file did not reach us. Please add it again.',
  },
};
