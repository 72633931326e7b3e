export const files = {
  errors: {
    FILE_TYPE_UNSUPPORTED: 'PDF ಅಥವಾ JPEG, PNG ಫೋಟೋ ಆಯ್ಕೆಮಾಡಿ.',
    FILE_UNREADABLE: 'ಈ ಫೈಲ್ ಖಾಲಿ ಇದೆ ಅಥವಾ ಹಾಳಾಗಿದೆ. ಬೇರೆಯದನ್ನು ಆಯ್ಕೆಮಾಡಿ.',
    IMAGE_TOO_LARGE: 'ಈ ಫೋಟೋ ತುಂಬಾ ದೊಡ್ಡದು. 50 ಮೆಗಾಪಿಕ್ಸೆಲ್ ಒಳಗಿನದನ್ನು ಆಯ್ಕೆಮಾಡಿ.',
    PDF_REQUIRED: 'PDF ಫೈಲ್ ಆಯ್ಕೆಮಾಡಿ.',
    FILE_TOO_LARGE: 'ಈ ಫೈಲ್ {{maximumMegabytes}} MBಗಿಂತ ದೊಡ್ಡದು.',
    FILE_MISSING: 'ಫೈಲ್ ನಮಗೆ ತಲುಪಲಿಲ್ಲ. ಮತ್ತೆ ಸೇರಿಸಿ.',
  },
};
