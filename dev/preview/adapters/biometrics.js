/** Answers with what `localStorage` holds under these keys, so that every result can be tried. */
export const biometrics = {
  getAvailability: async () => localStorage.getItem('standIn/biometricAvailability') ?? 'available',
  authenticateUser: async () => localStorage.getItem('standIn/biometricResult') ?? 'success',
  setPreviewHidden() {},
};
