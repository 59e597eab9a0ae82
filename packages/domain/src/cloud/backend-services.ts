/** The app's view of its backend. Each method throws a `DomainError` with a code of `CloudErrorDetails`. */
import type { BusinessDate } from '../dates/index.ts';
import type { RecordType } from '../records/index.ts';
import type { DeviceRegistration, PullReply, ShopDevice, ShopListing, ShopStatus, SignInRequest } from './protocol.ts';

export interface AccountService {
  sendSignInCode(email: string): Promise<void>;
  /** Starts the session that all other calls use. */
  signIn(request: SignInRequest): Promise<void>;
  signOut(): Promise<void>;
}

export interface LicenseService {
  /** Returns the last valid date. Throws `voucherUsed` or `voucherInvalid`. */
  redeemVoucher(request: { code: string; deviceId: string; trialEndDate: BusinessDate }): Promise<BusinessDate>;
  /** `validUntil` is null before the account's first voucher. `today` is the server's date. */
  getLicenseStatus(): Promise<{ validUntil: BusinessDate | null; today: BusinessDate }>;
}

export interface ReplicationService {
  listShops(): Promise<ShopListing[]>;
  /** Adds the session's device to the shop, creating the shop when it is new. Returns the device's series letter. */
  registerDevice(shopId: string, registration: DeviceRegistration): Promise<string>;
  listDevices(shopId: string): Promise<ShopDevice[]>;
  removeDevice(shopId: string, deviceId: string): Promise<void>;
  getShopStatus(shopId: string): Promise<ShopStatus>;
  /** Returns the server's version of each record that lost a conflict. */
  pushRecords(shopId: string, recordType: RecordType, records: { id: string }[]): Promise<unknown[]>;
  /** Returns up to `REPLICATION_BATCH_SIZE` records in commit order; fewer means that there are no more. */
  pullRecords(shopId: string, recordType: RecordType, afterSequence: number): Promise<PullReply>;
  findMissingImages(shopId: string, imageIds: string[]): Promise<string[]>;
  uploadImage(shopId: string, imageId: string, bytes: Uint8Array): Promise<void>;
  /** Returns null when the server does not have the image. */
  downloadImage(shopId: string, imageId: string): Promise<Uint8Array | null>;
}

export interface BackendServices {
  accountService: AccountService;
  licenseService: LicenseService;
  replicationService: ReplicationService;
}
