export type LicenseErrorDetails = { code: 'licenseExpired' };
