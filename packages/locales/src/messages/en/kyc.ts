export const kyc = {
  auditMessages: {
    kycImageViewed: 'Viewed a KYC photo',
  },
};
