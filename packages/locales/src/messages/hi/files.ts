export const files = {
  errors: {
    FILE_TYPE_UNSUPPORTED: 'PDF चुनें, या JPEG या PNG फ़ोटो।',
    FILE_UNREADABLE: 'यह फ़ाइल खाली या खराब है। दूसरी चुनें।',
    IMAGE_TOO_LARGE: 'यह फ़ोटो बहुत बड़ी है। 50 मेगापिक्सेल से छोटी चुनें।',
    PDF_REQUIRED: 'PDF फ़ाइल चुनें।',
    FILE_TOO_LARGE: 'यह फ़ाइल {{maximumMegabytes}} MB से बड़ी है।',
    FILE_MISSING: 'फ़ाइल हम तक नहीं पहुँची। इसे फिर से जोड़ें।',
  },
};
